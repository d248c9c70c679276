vessel: bowl
glaze: blue
tint: peach
napkin: striped
cutlery: chopsticks
props: [peanut, whole-chili, whole-carrot]
layers:
  - { surface: noodles }
  - { pieces: [green-cabbage, grated-carrot, green-cabbage], region: inner, count: 46, scale: 1.15 }
  - { pieces: [peanut], region: middle, count: 24, scale: 1.15 }
  - { pieces: [chili-flakes], region: inner, count: 30 }
