vessel: oven-dish
glaze: teal
tint: rose
napkin: checked
cutlery: spoon
props: [grape, pineapple-piece]
layers:
  - { surface: broth }
  - { pieces: [grape], count: 46, scale: 1.1 }
  - { pieces: [pineapple-ring], region: [0, 0, 47], count: 4, layout: ring, scale: 1.15 }
  - { pieces: [cream-dollop], count: 1, scale: 1.3 }
