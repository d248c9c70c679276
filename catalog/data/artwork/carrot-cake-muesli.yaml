vessel: bowl
glaze: blue
tint: sand
napkin: plain
cutlery: spoon
props: [whole-carrot, walnut, cinnamon-sticks]
layers:
  - { surface: milk }
  - { surface: oats, region: [0, 0, 66] }
  - { pieces: [grated-carrot], region: [16, -14, 36], count: 60 }
  - { pieces: [walnut], region: bottom, count: 6, scale: 1.2 }
  - { pieces: [raisin], region: inner, count: 20, scale: 1.15 }
