vessel: plate
glaze: green
tint: butter
napkin: striped
cutlery: knife-and-fork
props: [whole-radish, cucumber-slice]
layers:
  - copies: [[-8, -32, -8], [8, 34, -8]]
    scale: 1.18
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { surface: cottage-cheese, region: [0, 0, 30, 21] }
      - { pieces: [radish, cucumber-dice], region: [0, 0, 30, 21], count: 10, scale: 0.9 }
      - { pieces: [chives, sunflower-seed], region: [0, 0, 28, 20], count: 26 }
