vessel: plate
glaze: pale-blue
tint: sand
napkin: striped
cutlery: knife-and-fork
props: [egg, whole-tomato]
layers:
  - copies: [[0, -2, -14]]
    scale: 1.85
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - {
          pieces: [tomato-slice, egg-slice],
          region: [0, 0, 30, 3],
          count: 4,
          layout: row,
          angle: 90,
          scale: 1.1,
        }
      - { pieces: [cream-dollop], count: 1, scale: 0.5 }
      - { pieces: [chives], region: [0, 0, 28, 20], count: 28 }
