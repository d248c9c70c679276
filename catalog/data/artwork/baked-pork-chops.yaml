vessel: oven-dish
glaze: teal
tint: sand
napkin: striped
cutlery: knife-and-fork
props: [mushroom, thyme-sprig, whole-tomato]
layers:
  - { surface: paprika-sauce }
  - { pieces: [mushroom], count: 22, coating: paprika-sauce }
  - copies: [[-38, -32, -15], [30, -34, 20], [-30, 32, 10]]
    scale: 1.1
    layers:
      - { pieces: [pork-chop], count: 1, angle: 0 }
  - { pieces: [green-bean], region: [44, 38, 34, 32], count: 22, angle: -50 }
  - { pieces: [chopped-herbs], count: 40 }
