vessel: bowl
glaze: blue
tint: peach
napkin: striped
cutlery: chopsticks
props: [peanut, whole-chili, whole-carrot]
layers:
  - { surface: noodles }
  - { pieces: [green-cabbage, grated-carrot], region: inner, count: 34, scale: 1.25 }
  - { pieces: [peanut], region: middle, count: 22, scale: 1.4 }
  - { pieces: [chili-flakes], region: inner, count: 30 }
