vessel: bowl
glaze: charcoal
tint: sage
napkin: checked
cutlery: chopsticks
props: [orange-slice, whole-chili]
layers:
  - { surface: noodles }
  - { pieces: [red-pepper-strip, green-bean, grated-carrot, bean-sprout], count: 30 }
  - { pieces: [prawn], region: inner, count: 8, scale: 1.2 }
  - { pieces: [chili-flakes], region: inner, count: 20 }
