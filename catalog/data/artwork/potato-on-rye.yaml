vessel: plate
glaze: blue
tint: peach
napkin: checked
cutlery: knife-and-fork
props: [whole-onion, potato]
layers:
  - copies: [[-8, -32, -8], [8, 34, -8]]
    scale: 1.18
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
      - { pieces: [black-pepper], region: [0, 0, 28, 20], count: 20 }
