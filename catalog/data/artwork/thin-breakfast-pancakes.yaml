vessel: plate
glaze: blue
tint: sand
napkin: plain
cutlery: knife-and-fork
props: [banana-slice, egg]
layers:
  - {
      pieces: [rolled-pancake],
      region: [0, -4, 44],
      count: 3,
      layout: row,
      angle: -25,
      scale: 1.25,
    }
  - { pieces: [banana-slice], region: [18, 50, 40, 22], count: 5, scale: 1.2 }
  - { pieces: [banana-slice], region: [-20, -52, 34, 20], count: 3, scale: 1.2 }
