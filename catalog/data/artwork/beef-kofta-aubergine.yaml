vessel: plate
tint: butter
napkin: checked
cutlery: knife-and-fork
props: [lemon-slice, hummus]
layers:
  - { pieces: [aubergine-slice], region: top, count: 10, scale: 1.15 }
  - { pieces: [red-pepper-strip, yellow-pepper-strip], region: top, count: 10 }
  - { surface: hummus, region: [56, 16, 22] }
  - { pieces: [kofta], region: [-18, 30, 34], count: 3, layout: row, angle: 20, scale: 1.15 }
  - { pieces: [lemon-wedge], region: [40, 50, 9], count: 1, angle: 140 }
  - { pieces: [chopped-herbs], count: 26 }
