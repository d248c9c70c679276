vessel: plate
glaze: teal
tint: peach
napkin: striped
cutlery: knife
props: [whole-radish]
layers:
  - copies: [[-8, -30, -10], [8, 32, -10]]
    scale: 1.65
    layers:
      - { pieces: [crispbread], count: 1, angle: 0 }
      - { surface: cottage-cheese, region: [0, 0, 25, 14] }
      - { pieces: [radish], region: [0, 0, 24, 3], count: 4, layout: row, angle: 90 }
      - { pieces: [black-pepper], region: [0, 0, 22, 12], count: 12 }
