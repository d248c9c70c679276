vessel: board
tint: peach
napkin: striped
props: [cucumber-slice, whole-tomato]
layers:
  - copies: [[-4, -48, -4], [6, 0, 3], [-4, 48, -3]]
    scale: 1.42
    layers:
      - { pieces: [cucumber-boat], count: 1, angle: 0 }
      - { surface: tomato-sauce, region: [0, 0, 40, 8] }
      - { pieces: [mackerel], region: [0, 0, 38, 3], count: 5, layout: row, angle: 90, scale: 0.65 }
      - { pieces: [cream-dollop], count: 1, scale: 0.42 }
      - { pieces: [black-pepper], region: [0, 0, 36, 8], count: 14 }
