vessel: board
tint: mint
napkin: striped
props: [banana-slice, oats, raisin]
layers:
  - copies: [[-54, 0, 86], [-18, -4, 92], [18, 4, 88], [54, -2, 94]]
    scale: 1.15
    layers:
      - { pieces: [oat-bar], count: 1, angle: 0, scale: 1.1 }
      - { pieces: [oat-flake], region: [0, 0, 44, 13], count: 22, scale: 0.9 }
      - { pieces: [raisin], region: [0, 0, 42, 12], count: 7 }
