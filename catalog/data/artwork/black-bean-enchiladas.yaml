vessel: oven-dish
glaze: teal
tint: peach
napkin: striped
cutlery: knife-and-fork
props: [whole-tomato, black-bean, sweetcorn]
layers:
  - { surface: tomato-sauce }
  - { pieces: [rolled-tortilla], region: [0, 0, 68], count: 4, layout: row, angle: 0, scale: 1.18 }
  - { surface: tomato-sauce, region: [0, 0, 42, 68] }
  - { pieces: [melted-mozzarella], region: [0, 0, 36, 64], count: 12 }
  - { pieces: [grated-cheese], region: [0, 0, 40, 64], count: 40 }
  - { pieces: [black-bean, sweetcorn, red-pepper-dice], region: [0, 0, 46, 66], count: 36 }
  - { pieces: [chopped-herbs], region: inner, count: 20 }
