vessel: bowl
glaze: blue
tint: butter
napkin: plain
cutlery: spoon
props: [raspberry, walnut]
layers:
  - { surface: yoghurt }
  - { surface: berry-cream, region: [14, -10, 42] }
  - { pieces: [raspberry], region: top-right, count: 13, scale: 1.2 }
  - { pieces: [walnut], region: bottom-left, count: 6, scale: 1.25 }
