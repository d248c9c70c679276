vessel: board
tint: mint
napkin: plain
props: [spinach, egg]
layers:
  - copies: [[-56, -34, 0], [0, -38, 0], [56, -34, 0], [-56, 34, 0], [0, 38, 0], [56, 34, 0]]
    scale: 1.12
    layers:
      - { pieces: [egg-muffin], count: 1 }
      - { pieces: [wilted-spinach], region: [0, 0, 18], count: 4, scale: 0.8 }
      - { pieces: [feta], region: [0, 0, 16], count: 4, scale: 0.75 }
