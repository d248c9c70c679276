vessel: bowl
glaze: blue
tint: butter
napkin: plain
cutlery: spoon
props: [red-lentils, whole-onion, yellow-powder]
layers:
  - { surface: dal }
  - { pieces: [carrot-dice, tomato-dice], region: right, count: 18, coating: dal }
  - { surface: rice, region: top-left }
  - { pieces: [soft-onion], region: [26, 24, 22], count: 12 }
  - { pieces: [chopped-herbs], region: bottom-right, count: 18 }
