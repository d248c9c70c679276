vessel: plate
glaze: teal
tint: rose
napkin: striped
props: [kidney-bean, whole-tomato]
layers:
  - copies: [[-6, -33, -8], [-4, 34, 6]]
    scale: 1.8
    layers:
      - { pieces: [wrap-half], count: 1, angle: 0 }
      - { pieces: [pale-mince], region: [24, 0, 11, 16], count: 12, scale: 0.7 }
      - {
          pieces: [kidney-bean, red-pepper-dice, grated-cheese],
          region: [24, 0, 11, 15],
          count: 12,
          scale: 0.65,
        }
