vessel: plate
glaze: charcoal
tint: sky
napkin: striped
cutlery: knife-and-fork
props: [orange-slice, walnut]
layers:
  - { pieces: [roast-parsnip], region: [-26, 40, 44, 28], count: 9, angle: 20 }
  - { pieces: [brussels-sprout], region: bottom-right, count: 9, scale: 1.1 }
  - { pieces: [orange-segment], region: [0, 14, 66, 18], count: 5 }
  - { pieces: [duck-slice], region: [0, -32, 56], count: 7, layout: row, angle: 80, scale: 1.25 }
  - { pieces: [walnut], region: bottom, count: 4 }
