vessel: plate
tint: sand
napkin: striped
cutlery: spoon
props: [strawberry, mint-sprig]
layers:
  - { pieces: [brand-mark], count: 1 }
  - { pieces: [mint, raspberry], region: [0, 0, 64], count: 24, layout: ring, angle: 90 }
