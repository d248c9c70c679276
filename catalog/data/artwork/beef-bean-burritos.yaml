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
  - { pieces: [melted-mozzarella], region: [0, 0, 66, 40], count: 10 }
  - { pieces: [grated-cheese], region: [0, 0, 66, 44], count: 50 }
  - { pieces: [tomato-dice, black-bean, sweetcorn], region: [0, 0, 68, 46], count: 30 }
  - { pieces: [chopped-herbs], region: middle, count: 20 }
