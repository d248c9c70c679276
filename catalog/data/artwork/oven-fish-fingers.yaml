vessel: plate
glaze: blue
tint: rose
napkin: striped
cutlery: knife-and-fork
props: [lemon-slice, pea]
layers:
  - { pieces: [potato-wedge], region: [-34, 34, 42, 38], count: 11 }
  - { surface: avocado-mash, region: [40, 32, 30] }
  - { pieces: [pea], region: [40, 32, 30], count: 44 }
  - { pieces: [fish-finger], region: [0, -32, 50], count: 5, layout: row, angle: 78, scale: 1.12 }
  - { pieces: [lemon-wedge], region: [58, -8, 9], count: 1, angle: 80 }
