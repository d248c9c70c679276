vessel: bowl
glaze: green
tint: sand
napkin: striped
cutlery: spoon
props: [whole-chili, whole-carrot]
layers:
  - { surface: chili-sauce }
  - { pieces: [kidney-bean, kidney-bean, carrot-dice], count: 120, scale: 1.1 }
  - { surface: rice, region: top-left }
  - { pieces: [chili-slice], region: bottom-right, count: 5, scale: 1.3 }
  - { pieces: [chopped-herbs], region: middle, count: 18 }
