vessel: bowl
glaze: green
tint: sand
napkin: striped
cutlery: spoon
props: [almond, berry-compote]
layers:
  - { surface: rice-porridge }
  - { surface: berry-compote, region: [6, -2, 38] }
  - { pieces: [raspberry, blueberry], region: [6, -2, 32], count: 10 }
  - { pieces: [almond-flake], region: [0, 0, 56], count: 12, layout: ring, angle: 40, scale: 1.3 }
