vessel: bowl
glaze: blue
tint: sand
napkin: striped
cutlery: spoon
props: [whole-leek, rye-slice]
layers:
  - { surface: leek-soup }
  - { surface: cream-swirl, region: inner }
  - { pieces: [leek], region: middle, count: 8 }
  - { pieces: [rye-crumb], region: middle, count: 14, scale: 1.5 }
  - { pieces: [black-pepper], region: inner, count: 26 }
