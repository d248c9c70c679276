vessel: bowl
glaze: blue
tint: rose
napkin: striped
cutlery: chopsticks
props: [egg, soy-glaze, pea]
layers:
  - { surface: fried-rice }
  - { pieces: [scrambled-egg], count: 20, scale: 1.1 }
  - { pieces: [pea, carrot-dice, pea], count: 70 }
