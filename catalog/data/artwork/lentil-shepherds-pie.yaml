vessel: pot
glaze: red
tint: sage
napkin: checked
cutlery: wooden-spoon
props: [whole-carrot, lentils, pea]
layers:
  - { surface: gravy }
  - { pieces: [lentil, lentil, pea, carrot-dice], count: 260, scale: 1.15 }
  - { surface: mash-crust, region: [-14, -10, 64] }
  - { pieces: [chopped-herbs], region: middle, count: 16 }
