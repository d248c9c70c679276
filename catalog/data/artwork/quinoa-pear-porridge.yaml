vessel: bowl
glaze: green
tint: peach
napkin: striped
cutlery: spoon
props: [pear-half, hazelnut, date]
layers:
  - { surface: quinoa }
  - { pieces: [pear-wedge], region: [12, -8, 42], count: 6, layout: row, angle: -35, scale: 1.3 }
  - { pieces: [hazelnut, chopped-nuts], region: bottom-left, count: 20 }
  - { pieces: [date], region: [-38, -26, 20], count: 2, scale: 0.9 }
