vessel: plate
glaze: blue
tint: peach
napkin: striped
cutlery: knife
props: [oats, cheese-cube]
layers:
  - copies: [[-36, -30, 0], [32, -38, 50], [-38, 36, 100]]
    scale: 1.38
    layers:
      - { pieces: [bread-roll], count: 1 }
      - { pieces: [oat-flake], region: [0, 0, 19], count: 14, scale: 0.8 }
  - copies: [[34, 30, 20]]
    scale: 1.38
    layers:
      - { pieces: [bread-roll], count: 1 }
      - { pieces: [cheese-slice], count: 1, angle: 0, scale: 0.72 }
