vessel: plate
glaze: teal
tint: peach
napkin: striped
cutlery: chopsticks
props: [lime-slice, cashew]
layers:
  - { pieces: [green-cabbage, grated-carrot, white-cabbage], region: left }
  - { pieces: [cashew], region: left, count: 6 }
  - copies: [[26, -42, 0], [48, -2, 0], [28, 40, 0], [4, -2, 0]]
    scale: 1.15
    layers:
      - { pieces: [salmon-cake], count: 1 }
  - { pieces: [lime-wedge], region: [-22, -54, 9], count: 1, angle: -20 }
