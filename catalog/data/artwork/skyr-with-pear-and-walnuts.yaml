vessel: glass
glaze: blue
tint: rose
napkin: striped
cutlery: spoon
props: [pear-half, walnut]
layers:
  - { surface: yoghurt }
  - { pieces: [pear-wedge], region: [14, -8, 32], count: 4, layout: row, angle: -35, scale: 1.25 }
  - { pieces: [walnut], region: bottom-left, count: 4, scale: 1.2 }
