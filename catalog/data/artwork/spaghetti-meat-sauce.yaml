vessel: deep-plate
tint: butter
napkin: checked
cutlery: fork
props: [whole-tomato, whole-carrot, whole-garlic]
layers:
  - { surface: spaghetti }
  - { surface: meat-sauce, region: [0, 0, 44] }
  - {
      pieces: [beef-mince, beef-mince, beef-mince, carrot-dice],
      region: [0, 0, 42],
      count: 62,
      coating: meat-sauce,
    }
  - { pieces: [chopped-herbs], region: middle, count: 18 }
