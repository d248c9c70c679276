vessel: pot
glaze: blue
tint: butter
napkin: checked
cutlery: wooden-spoon
props: [whole-chili, kidney-bean, whole-onion]
layers:
  - { surface: chili-sauce }
  - { pieces: [beef-mince], count: 110, coating: chili-sauce }
  - {
      pieces: [kidney-bean, kidney-bean, red-pepper-dice, carrot-dice, yellow-pepper-dice],
      count: 80,
      scale: 1.1,
    }
  - { pieces: [chili-slice], region: middle, count: 5, scale: 1.3 }
  - { pieces: [chopped-herbs], region: middle, count: 20 }
