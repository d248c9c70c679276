vessel: bowl
glaze: pale-blue
tint: rose
napkin: striped
cutlery: chopsticks
props: [pineapple-ring, whole-carrot]
layers:
  - { surface: tomato-sauce, region: right }
  - { surface: rice, region: left }
  - {
      pieces: [pork-cube, pineapple-piece, red-pepper-dice, pork-cube, carrot-slice],
      region: right,
      count: 40,
      scale: 1.1,
    }
