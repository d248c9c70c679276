vessel: plate
glaze: blue
tint: rose
napkin: striped
cutlery: knife-and-fork
props: [whole-radish, cucumber-slice]
layers:
  - copies: [[0, -2, -14]]
    scale: 1.85
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { surface: cottage-cheese, region: [0, 0, 30, 21] }
      - { pieces: [radish, cucumber-dice], region: [0, 0, 30, 21], count: 10, scale: 0.9 }
      - { pieces: [chives, sunflower-seed], region: [0, 0, 28, 20], count: 26 }
