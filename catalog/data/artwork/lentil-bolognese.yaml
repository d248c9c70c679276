vessel: deep-plate
glaze: green
tint: rose
napkin: striped
cutlery: fork
props: [whole-carrot, whole-tomato, whole-garlic]
layers:
  - { surface: spaghetti }
  - { surface: meat-sauce, region: [0, 0, 42] }
  - { pieces: [lentil, lentil, lentil, carrot-dice], region: [0, 0, 41], count: 110, scale: 1.1 }
  - { pieces: [chopped-herbs], region: middle, count: 24 }
