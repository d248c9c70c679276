vessel: plate
glaze: teal
tint: rose
napkin: plain
cutlery: knife-and-fork
props: [egg, pea]
layers:
  - { surface: egg-crust, region: [0, 0, 72] }
  - { pieces: [sweet-potato-cube], region: [0, 0, 70], count: 20 }
  - { pieces: [pea], region: [0, 0, 68], count: 36 }
  - { surface: wedge-cuts, region: [0, 0, 72] }
