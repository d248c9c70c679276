vessel: plate
glaze: green
tint: sand
napkin: plain
cutlery: fork
props: [raspberry, egg]
layers:
  - { surface: cheesecake-crust, region: [0, 0, 73] }
  - { surface: wedge-cuts, region: [0, 0, 73] }
  - { pieces: [raspberry], region: [0, 0, 54], count: 16, layout: ring, scale: 1.2 }
  - { pieces: [raspberry], region: center, count: 6, scale: 1.2 }
