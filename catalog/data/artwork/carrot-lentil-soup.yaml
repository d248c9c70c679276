vessel: bowl
glaze: blue
tint: sand
napkin: striped
cutlery: spoon
props: [whole-carrot, red-lentils]
layers:
  - { surface: pumpkin-soup }
  - { surface: paprika-dusting, region: middle }
  - { pieces: [carrot-slice], region: middle, count: 8, scale: 1.25 }
  - { pieces: [yellow-lentil], region: middle, count: 30 }
  - { pieces: [chopped-herbs, chopped-herbs, black-pepper], region: middle, count: 40 }
