vessel: bowl
glaze: yellow
tint: mint
napkin: plain
cutlery: spoon
props: [lime-slice, parsley-sprig, whole-chili]
layers:
  - { surface: tomato-sauce }
  - { pieces: [black-bean, sweetcorn, red-pepper-dice], count: 76, coating: tomato-sauce }
  - { pieces: [shredded-chicken], region: middle, count: 22, scale: 1.15 }
  - { pieces: [lime-wedge], region: [40, -38, 9], count: 1, angle: 45, scale: 1.2 }
  - { pieces: [coriander], region: middle, count: 7, scale: 1.2 }
