vessel: oven-dish
glaze: blue
tint: rose
napkin: checked
cutlery: wooden-spoon
props: [green-cabbage-head, whole-onion]
layers:
  - { surface: tomato-sauce }
  - { pieces: [pale-mince], count: 160 }
  - { pieces: [cabbage-leaf], region: [0, 0, 76, 68], count: 22, scale: 1.65 }
  - { surface: tomato-sauce, region: [0, 0, 56, 20] }
  - { pieces: [pale-mince], region: [0, 0, 52, 18], count: 26 }
  - { pieces: [black-pepper], count: 50 }
