vessel: plate
tint: lilac
napkin: striped
props: [grape, cheese-cube]
layers:
  - copies: [[-12, -38, -18], [0, 0, -18], [12, 38, -18]]
    scale: 1.05
    layers:
      - { pieces: [skewer-stick], count: 1, angle: 0 }
      - {
          pieces: [grape, cheese-cube, cucumber-dice],
          region: [0, 0, 56, 3],
          count: 5,
          layout: row,
          angle: 90,
          scale: 2,
        }
