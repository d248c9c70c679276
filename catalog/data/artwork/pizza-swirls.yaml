vessel: tray
tint: sage
napkin: plain
props: [whole-tomato, grated-cheese]
layers:
  - copies: [[-52, -36, 0], [0, -38, 60], [52, -36, 20], [-52, 34, 100], [0, 36, 10], [52, 34, 140]]
    scale: 1.1
    layers:
      - { pieces: [pizza-swirl], count: 1 }
