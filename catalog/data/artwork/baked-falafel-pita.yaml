vessel: plate
glaze: teal
tint: peach
napkin: plain
props: [herb-yoghurt, parsley-sprig, lemon-slice]
layers:
  - copies: [[-26, -22, -22], [26, 24, 14]]
    scale: 1.18
    layers:
      - { pieces: [tortilla], region: [0, 0, 9], count: 1 }
      - { pieces: [green-cabbage], region: [0, -8, 37, 24] }
      - { pieces: [cucumber-slice], region: [0, -20, 30, 3], count: 3, layout: row, angle: 90 }
      - { pieces: [falafel], region: [0, -8, 34, 3], count: 3, layout: row, angle: 90 }
      - { surface: cream-drizzle, region: [0, -12, 28, 9] }
      - { pieces: [pita-front], region: [0, 2, 9], count: 1 }
  - { pieces: [lemon-wedge], region: [-48, 52, 9], count: 1, angle: 40 }
  - { pieces: [cucumber-slice], region: [50, -48, 20], count: 3 }
