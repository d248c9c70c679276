vessel: deep-plate
glaze: teal
tint: sand
napkin: plain
cutlery: fork
props: [lemon-slice, cinnamon-sticks]
layers:
  - { surface: bulgur }
  - { pieces: [kale, sweet-potato-cube], count: 24 }
  - { pieces: [halloumi], region: [0, 0, 40], count: 4, layout: row, angle: 60, scale: 1.1 }
  - { pieces: [lemon-wedge], region: [-36, -42, 9], count: 1, angle: -40 }
