vessel: bowl
glaze: teal
tint: butter
napkin: striped
cutlery: spoon
props: [peanut-butter, spinach, whole-chili]
layers:
  - { surface: peanut-sauce }
  - { pieces: [sweet-potato-cube, chicken-piece, wilted-spinach], count: 38, scale: 1.1 }
  - { pieces: [chili-flakes], count: 30 }
