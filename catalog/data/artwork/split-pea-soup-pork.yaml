vessel: deep-plate
glaze: blue
tint: peach
napkin: checked
cutlery: spoon
props: [mustard-sauce, whole-leek, thyme-sprig]
layers:
  - { surface: pea-soup }
  - { pieces: [carrot-slice, leek, potato-cube], count: 24, coating: pea-soup }
  - { pieces: [pork-cube], region: middle, count: 8, scale: 1.2 }
  - { pieces: [dried-herbs], count: 40 }
