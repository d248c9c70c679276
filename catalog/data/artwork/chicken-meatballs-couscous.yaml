vessel: deep-plate
glaze: blue
tint: rose
napkin: plain
cutlery: fork
props: [whole-tomato, whole-courgette]
layers:
  - { surface: couscous }
  - { surface: tomato-sauce, region: [12, 6, 52, 54] }
  - { pieces: [courgette-slice], region: [12, 6, 54], count: 8, coating: tomato-sauce }
  - { pieces: [chicken-meatball], region: [12, 6, 48], count: 7, scale: 1.1 }
  - { pieces: [chopped-herbs], region: inner, count: 26 }
