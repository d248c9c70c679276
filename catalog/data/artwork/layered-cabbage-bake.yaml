vessel: oven-dish
glaze: blue
tint: rose
napkin: checked
cutlery: wooden-spoon
props: [green-cabbage-head, whole-onion]
layers:
  - { surface: tomato-sauce }
  - { pieces: [pale-mince], count: 200 }
  - { pieces: [baked-cabbage-leaf, cabbage-leaf], region: [-14, 0, 62, 68], count: 20, scale: 1.5 }
  - { surface: cinnamon-dusting, region: [-14, 0, 50, 56] }
  - { pieces: [pale-mince, tomato-dice], region: [-10, 0, 56, 60], count: 16 }
  - { pieces: [black-pepper], count: 50 }
