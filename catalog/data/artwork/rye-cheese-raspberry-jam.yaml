vessel: plate
glaze: pale-blue
tint: peach
napkin: plain
cutlery: knife
props: [raspberry, berry-compote]
layers:
  - copies: [[0, 0, -14]]
    scale: 1.85
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { pieces: [cheese-slice], count: 1, angle: 6 }
      - { surface: berry-compote, region: [0, 0, 17, 13] }
      - { pieces: [raspberry], region: [0, 0, 14, 10], count: 3, scale: 0.8 }
