vessel: bowl
glaze: blue
tint: sand
napkin: striped
cutlery: spoon
props: [whole-carrot, red-lentils]
layers:
  - { surface: pumpkin-soup }
  - { pieces: [carrot-slice], region: middle, count: 7, coating: pumpkin-soup }
  - { pieces: [yellow-lentil], region: middle, count: 30 }
  - { surface: paprika-dusting, region: center }
  - { pieces: [chopped-herbs, black-pepper], region: inner, count: 30 }
