vessel: plate
glaze: blue
tint: sand
napkin: striped
props: [grape, cheese-cube]
layers:
  - copies: [[-14, -36, -20], [0, 0, -20], [14, 36, -20]]
    scale: 0.95
    layers:
      - { pieces: [skewer-stick], count: 1, angle: 0 }
      - {
          pieces: [grape, cheese-cube, cucumber-dice],
          region: [0, 0, 56, 3],
          count: 6,
          layout: row,
          angle: 90,
          scale: 1.65,
        }
