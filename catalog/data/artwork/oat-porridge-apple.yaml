vessel: bowl
glaze: blue
tint: peach
napkin: plain
cutlery: spoon
props: [whole-apple, cinnamon-sticks]
layers:
  - { surface: porridge }
  - { surface: cinnamon-dusting, region: middle }
  - { pieces: [fried-apple], region: [14, -6, 40], count: 6, layout: row, angle: -40, scale: 1.25 }
