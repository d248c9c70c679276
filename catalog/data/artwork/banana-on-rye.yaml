vessel: plate
glaze: pale-blue
tint: butter
napkin: plain
cutlery: knife
props: [cinnamon-sticks, banana-slice]
layers:
  - copies: [[0, -2, -14]]
    scale: 1.85
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - {
          pieces: [banana-slice],
          region: [0, -10, 31, 3],
          count: 4,
          layout: row,
          angle: 90,
          scale: 1.1,
        }
      - {
          pieces: [banana-slice],
          region: [0, 10, 31, 3],
          count: 4,
          layout: row,
          angle: 90,
          scale: 1.1,
        }
      - { surface: cinnamon-dusting, region: [0, 0, 22, 12] }
