vessel: tray
tint: sage
napkin: plain
props: [whole-tomato, grated-cheese]
layers:
  - copies: [[-55, -36, 0], [0, -38, 60], [55, -36, 20], [-55, 34, 100], [0, 36, 10], [55, 34, 140]]
    scale: 1.17
    layers:
      - { pieces: [pizza-swirl], count: 1 }
