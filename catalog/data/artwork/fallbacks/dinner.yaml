vessel: plate
tint: rose
napkin: striped
cutlery: knife-and-fork
props: [thyme-sprig, whole-onion, whole-carrot]
layers:
  - { pieces: [brand-mark], count: 1 }
  - { pieces: [thyme-sprig], region: [0, 0, 64], count: 9, layout: ring, angle: 90, scale: 0.95 }
