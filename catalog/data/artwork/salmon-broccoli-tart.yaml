vessel: bowl
glaze: pale-blue
tint: sand
napkin: striped
cutlery: knife
props: [broccoli, egg]
layers:
  - { surface: pastry, region: [0, 0, 82] }
  - { surface: egg-crust, region: [0, 0, 66] }
  - { pieces: [salmon-piece, broccoli], region: [0, 0, 66], count: 20 }
  - { surface: wedge-cuts }
