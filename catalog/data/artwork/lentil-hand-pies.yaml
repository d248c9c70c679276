vessel: tray
tint: rose
napkin: plain
props: [whole-carrot, lentils]
layers:
  - copies: [[-38, -46, -8], [40, -22, 10], [-38, 14, 6], [38, 44, -8]]
    scale: 1.1
    layers:
      - { pieces: [hand-pie], count: 1, angle: 0 }
