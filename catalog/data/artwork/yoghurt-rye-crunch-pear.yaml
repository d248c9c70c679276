vessel: bowl
glaze: pale-blue
tint: peach
napkin: striped
cutlery: spoon
props: [pear-half, crispbread]
layers:
  - { surface: yoghurt }
  - { pieces: [rye-crumb], region: [-28, 14, 34, 44], scale: 1.2 }
  - { pieces: [pear-wedge], region: [28, -6, 44], count: 6, layout: row, angle: -15, scale: 1.25 }
