vessel: plate
glaze: blue
tint: butter
napkin: checked
props: [whole-apple, yellow-powder, raisin]
layers:
  - copies: [[-26, -22, -22], [26, 24, 14]]
    scale: 1.18
    layers:
      - { pieces: [tortilla], count: 1 }
      - { surface: curry-dressing, region: [0, -10, 34, 22] }
      - {
          pieces: [chickpea, chickpea, apple-dice, celery, raisin],
          region: [0, -10, 35, 23],
          count: 40,
        }
      - { pieces: [pita-front], region: [0, 2, 9], count: 1 }
  - { pieces: [apple-wedge], region: [-44, 46, 16], count: 3, layout: row, angle: 40 }
