vessel: bowl
glaze: blue
tint: butter
napkin: checked
cutlery: spoon
props: [whole-plum, egg]
layers:
  - { surface: egg-crust }
  - { pieces: [plum-wedge], region: [0, 0, 52], count: 13, layout: ring, angle: 35, scale: 1.1 }
  - { pieces: [plum-wedge], region: [0, 0, 18], count: 5, layout: ring, angle: 35 }
