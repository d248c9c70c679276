vessel: plate
glaze: green
tint: sand
napkin: striped
props: [whole-carrot, peanut-butter]
layers:
  - copies: [[-8, -33, -14], [-2, 34, 0]]
    scale: 1.8
    layers:
      - { pieces: [wrap-half], count: 1, angle: 0 }
      - { surface: peanut-butter, region: [24, 0, 10, 15] }
      - {
          pieces: [grated-carrot, grated-carrot, white-cabbage],
          region: [25, 0, 10, 14],
          count: 28,
          scale: 0.6,
        }
