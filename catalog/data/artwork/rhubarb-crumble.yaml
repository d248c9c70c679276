vessel: oven-dish
glaze: pale-blue
tint: peach
napkin: striped
cutlery: spoon
props: [rhubarb, whole-apple, oats]
layers:
  - { surface: rhubarb-compote }
  - { pieces: [rhubarb], count: 56, scale: 1.15 }
  - { pieces: [crumble, crumble, oat-flake], region: [-6, 0, 64, 60], scale: 1.3 }
  - { pieces: [rhubarb], region: inner, count: 6 }
