vessel: plate
glaze: teal
tint: peach
napkin: striped
cutlery: knife-and-fork
props: [mushroom, whole-leek, egg]
layers:
  - { pieces: [omelette-roll], region: [0, 0, 42], count: 5, layout: ring, scale: 1.15 }
  - { pieces: [mushroom, leek], region: center, count: 5 }
  - { pieces: [chopped-herbs], count: 24 }
