vessel: board
tint: sky
napkin: striped
cutlery: knife
props: [whole-apple, green-cabbage-head]
layers:
  - copies: [[-30, -22, -12]]
    scale: 1.35
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { pieces: [cheese-slice], count: 1, angle: 8 }
      - { pieces: [white-cabbage, green-cabbage], region: [0, 0, 28, 19], count: 30, scale: 0.8 }
      - { pieces: [apple-wedge], region: [0, 0, 14], count: 3, layout: row, angle: 10, scale: 0.8 }
  - copies: [[32, 38, 8]]
    scale: 1.2
    layers:
      - { pieces: [rye-slice], region: [0, 5, 9], count: 1, angle: 0 }
      - { pieces: [green-cabbage], region: [0, 2, 41, 31], count: 60 }
      - { pieces: [cheese-slice], region: [0, 2, 9], count: 1, angle: 10, scale: 1.1 }
      - { pieces: [rye-slice], region: [0, -3, 9], count: 1, angle: 0 }
