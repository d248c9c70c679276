vessel: plate
glaze: pink
tint: sage
napkin: checked
cutlery: knife-and-fork
props: [spinach, mushroom]
layers:
  - { surface: tomato-sauce, region: [2, 8, 68, 62] }
  - { pieces: [spinach, mushroom], region: [2, 6, 60], count: 12, layout: ring, angle: 60 }
  - { pieces: [spinach-lasagne], count: 1, angle: -10, scale: 1.15 }
  - { pieces: [mushroom, wilted-spinach], region: [0, -4, 34, 28], count: 7 }
