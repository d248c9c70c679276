vessel: plate
glaze: blue
tint: sand
napkin: plain
cutlery: knife-and-fork
props: [banana-slice, egg]
layers:
  - { pieces: [rolled-pancake], region: [0, -4, 44], count: 3, layout: row, angle: -25, scale: 1.2 }
  - { pieces: [banana-slice], region: [0, 0, 56], count: 6, layout: row, angle: 60, scale: 1.2 }
