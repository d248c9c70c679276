vessel: plate
glaze: green
tint: rose
napkin: striped
cutlery: knife-and-fork
props: [whole-apple, hazelnut]
layers:
  - { pieces: [green-cabbage, fried-cabbage], region: bottom }
  - { pieces: [fried-apple], region: bottom, count: 6 }
  - { pieces: [pork-chop], region: [0, -26, 9], count: 1, angle: -8, scale: 1.5 }
  - { pieces: [hazelnut], region: bottom, count: 9 }
  - { pieces: [thyme-sprig], region: [0, -26, 9], count: 1, angle: -30, scale: 0.8 }
