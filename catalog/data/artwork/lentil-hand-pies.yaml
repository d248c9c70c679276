vessel: tray
tint: rose
napkin: plain
props: [whole-carrot, lentils]
layers:
  - copies: [[-40, -42, -10], [40, -36, 12], [-38, 32, 8], [40, 40, -10]]
    layers:
      - { pieces: [hand-pie], count: 1, angle: 0 }
  - { pieces: [thyme-sprig], count: 1, angle: 10, scale: 0.9 }
