vessel: lunch-box
glaze: red
tint: mint
napkin: plain
cutlery: fork
props: [whole-apple, green-cabbage-head]
layers:
  - { pieces: [white-cabbage, green-cabbage], scale: 1.25 }
  - { pieces: [kidney-bean], count: 50, scale: 1.15 }
  - { pieces: [apple-dice], count: 22, scale: 1.2 }
