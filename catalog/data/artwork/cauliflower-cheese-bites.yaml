vessel: lunch-box
glaze: green
tint: peach
napkin: plain
cutlery: fork
props: [cauliflower, almond]
layers:
  - copies:
      [
        [-54, -42, 0],
        [-14, -44, 0],
        [-56, 0, 0],
        [-18, -2, 0],
        [-52, 42, 0],
        [-12, 42, 0],
        [30, 42, 0],
      ]
    scale: 1.12
    layers:
      - { pieces: [yellow-patty], count: 1 }
      - { pieces: [parmesan], region: [0, 0, 12], count: 3, scale: 0.7 }
  - { surface: tomato-sauce, region: [44, -26, 32] }
  - { pieces: [cauliflower], region: [62, 30, 18, 28], count: 3 }
