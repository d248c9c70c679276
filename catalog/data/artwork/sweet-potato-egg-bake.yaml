vessel: plate
glaze: teal
tint: rose
napkin: plain
cutlery: knife-and-fork
props: [egg, pea]
layers:
  - copies: [[-10, -34, 10], [34, 12, 130], [-26, 30, 250]]
    scale: 1.1
    layers:
      - { pieces: [egg-wedge], count: 1, angle: 0 }
      - { pieces: [sweet-potato-cube], region: [12, 0, 20, 17], count: 4, scale: 0.75 }
      - { pieces: [pea], region: [8, 0, 24, 14], count: 7 }
