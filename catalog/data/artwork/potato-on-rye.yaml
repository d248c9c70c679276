vessel: plate
glaze: green
tint: rose
napkin: checked
cutlery: knife-and-fork
props: [whole-onion, potato]
layers:
  - copies: [[0, -2, -14]]
    scale: 1.85
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - {
          pieces: [potato-slice],
          region: [0, -9, 30, 3],
          count: 4,
          layout: row,
          angle: 90,
          scale: 0.9,
        }
      - {
          pieces: [potato-slice],
          region: [0, 9, 30, 3],
          count: 4,
          layout: row,
          angle: 90,
          scale: 0.9,
        }
      - { surface: cream-drizzle, region: [0, 0, 22, 8] }
      - { pieces: [soft-onion], region: [0, 0, 20, 13], count: 9, scale: 0.8 }
      - { pieces: [red-onion-ring], region: [0, 0, 24, 14], count: 3, scale: 0.7 }
      - { pieces: [black-pepper], region: [0, 0, 28, 20], count: 20 }
