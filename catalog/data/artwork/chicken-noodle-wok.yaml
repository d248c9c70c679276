vessel: pan
tint: mint
napkin: plain
cutlery: chopsticks
props: [whole-carrot, soy-glaze, whole-garlic]
layers:
  - { surface: noodles }
  - { pieces: [green-cabbage, grated-carrot], count: 44, scale: 1.2 }
  - { pieces: [chicken-piece], region: inner, count: 12, scale: 1.1 }
