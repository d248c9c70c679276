vessel: plate
glaze: green
tint: sand
napkin: checked
cutlery: knife-and-fork
props: [lemon-slice, hummus]
layers:
  - { pieces: [aubergine-slice], region: top, count: 9 }
  - { pieces: [red-pepper-strip, yellow-pepper-strip], region: top, count: 10 }
  - { surface: hummus, region: [46, 36, 24] }
  - { pieces: [kofta], region: [-14, 30, 44], count: 4, layout: row, angle: 70, scale: 1.2 }
  - { pieces: [lemon-wedge], region: [56, 6, 9], count: 1, angle: 70 }
  - { pieces: [chopped-herbs], count: 26 }
