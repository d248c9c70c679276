vessel: bowl
glaze: charcoal
tint: sage
napkin: striped
cutlery: chopsticks
props: [lime-slice, peanut]
layers:
  - { pieces: [green-cabbage, grated-carrot, white-cabbage], scale: 1.2 }
  - { pieces: [tofu], region: inner, count: 13, scale: 1.1 }
  - { pieces: [peanut], region: inner, count: 22 }
  - { pieces: [chili-flakes], count: 20 }
