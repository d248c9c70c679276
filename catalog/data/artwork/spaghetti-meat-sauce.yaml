vessel: deep-plate
tint: butter
napkin: checked
cutlery: fork
props: [whole-tomato, whole-carrot, whole-garlic]
layers:
  - { surface: spaghetti }
  - { surface: meat-sauce, region: [0, 0, 44] }
  - { pieces: [carrot-dice], region: [0, 0, 42], count: 14, scale: 0.75 }
  - { pieces: [beef-mince], region: [0, 0, 44], count: 84, coating: meat-sauce }
  - { pieces: [chopped-herbs], region: middle, count: 18 }
