vessel: slate
tint: butter
napkin: striped
cutlery: knife
props: [whole-radish, orange-slice]
layers:
  - copies: [[-24, -40, -6], [-20, 32, 5]]
    scale: 1.55
    layers:
      - { pieces: [crispbread], count: 1, angle: 0 }
      - { surface: yoghurt, region: [0, 0, 26, 14] }
      - {
          pieces: [radish, cucumber-slice],
          region: [0, 0, 25, 3],
          count: 5,
          layout: row,
          angle: 90,
          scale: 0.85,
        }
      - { pieces: [black-pepper], region: [0, 0, 24, 12], count: 12 }
  - { pieces: [orange-segment], region: [60, 0, 56], count: 6, layout: row, angle: 0, scale: 1.2 }
