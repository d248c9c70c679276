vessel: bowl
glaze: blue
tint: rose
napkin: plain
cutlery: spoon
props: [lime-slice, whole-chili, yellow-powder]
layers:
  - { surface: coconut-curry }
  - { surface: rice, region: top-left }
  - { pieces: [green-bean], region: [22, 20, 52], count: 12, scale: 0.8, coating: coconut-curry }
  - { pieces: [white-fish-piece], region: [22, 20, 52], count: 8, scale: 1.15 }
  - { pieces: [lime-wedge], region: [34, -48, 9], count: 1, angle: 30 }
  - { pieces: [tomato-dice], region: bottom-right, count: 8 }
  - { pieces: [chopped-herbs], region: middle, count: 12 }
