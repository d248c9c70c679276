vessel: oven-dish
glaze: terracotta
tint: sky
napkin: checked
cutlery: knife-and-fork
props: [sweetcorn, whole-tomato, black-bean]
layers:
  - { surface: chili-sauce }
  - { pieces: [beef-mince, black-bean, sweetcorn, red-pepper-dice], count: 130 }
  - { pieces: [rolled-tortilla], region: [0, 0, 70], count: 4, layout: row, angle: 90, scale: 1.12 }
  - { surface: tomato-sauce, region: [0, 0, 70, 27] }
  - { surface: cheese-crust, region: [0, 0, 62, 17] }
  - { pieces: [black-bean, sweetcorn, red-pepper-dice], region: [0, 0, 62, 22], count: 16 }
  - { pieces: [chopped-herbs], region: middle, count: 20 }
