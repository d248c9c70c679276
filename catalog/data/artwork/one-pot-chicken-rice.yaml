vessel: pot
glaze: blue
tint: sand
napkin: checked
cutlery: wooden-spoon
props: [yellow-powder, whole-carrot, pea]
layers:
  - { surface: yellow-rice }
  - { pieces: [pea, pea, carrot-dice], count: 66 }
  - { pieces: [chicken-leg], region: [0, 0, 34], count: 3, layout: ring, angle: 75, scale: 1.15 }
