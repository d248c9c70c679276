vessel: slate
tint: mint
napkin: striped
props: [banana-slice, oats, raisin]
layers:
  - copies: [[-62, 0, 87], [-21, -4, 92], [21, 4, 88], [62, -2, 93]]
    scale: 1.22
    layers:
      - { pieces: [oat-bar], count: 1, angle: 0, scale: 1.1 }
      - { pieces: [oat-flake], region: [0, 0, 44, 13], count: 22, scale: 0.9 }
      - { pieces: [raisin], region: [0, 0, 42, 12], count: 7 }
