vessel: plate
glaze: blue
tint: rose
napkin: checked
cutlery: knife-and-fork
props: [whole-apple, green-cabbage-head]
layers:
  - { pieces: [white-cabbage, green-cabbage], region: right }
  - { pieces: [apple-wedge], region: right, count: 6 }
  - copies: [[-32, -38, 0], [-44, 8, 0], [-14, 44, 0]]
    scale: 1.2
    layers:
      - { pieces: [fish-cake], count: 1 }
