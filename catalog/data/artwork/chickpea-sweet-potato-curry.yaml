vessel: bowl
glaze: teal
tint: rose
napkin: checked
cutlery: spoon
props: [spinach, yellow-powder]
layers:
  - { surface: orange-curry }
  - { pieces: [chickpea], count: 80, coating: orange-curry }
  - { pieces: [sweet-potato-cube], count: 16, scale: 1.1 }
  - { pieces: [wilted-spinach], count: 14, scale: 1.2 }
  - { surface: cream-swirl, region: center }
