vessel: glass
glaze: green
tint: rose
napkin: striped
cutlery: spoon
props: [whole-apple, oats]
layers:
  - { surface: porridge }
  - { pieces: [apple-wedge], region: [12, -4, 34], count: 5, layout: row, angle: -50, scale: 1.2 }
  - { pieces: [sunflower-seed, oat-flake], region: left, count: 30 }
