vessel: plate
tint: lilac
napkin: striped
cutlery: knife-and-fork
props: [basil-sprig, whole-tomato, whole-garlic]
layers:
  - { surface: meat-sauce, region: [2, 8, 68, 62] }
  - { pieces: [beef-mince, carrot-dice, beef-mince], region: [2, 8, 68, 62], count: 60 }
  - { pieces: [meat-lasagne], count: 1, angle: -12, scale: 1.2 }
  - { pieces: [basil-top], region: [0, -6, 9], count: 1 }
  - { pieces: [parmesan], region: middle, count: 9 }
