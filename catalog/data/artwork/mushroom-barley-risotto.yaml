vessel: deep-plate
glaze: charcoal
tint: rose
napkin: striped
cutlery: fork
props: [mushroom, kale, whole-garlic]
layers:
  - { surface: barley }
  - { pieces: [kale], region: inner, count: 9 }
  - { pieces: [mushroom], region: inner, count: 13, scale: 1.3 }
  - { pieces: [parmesan], region: middle, count: 14, scale: 1.3 }
  - { pieces: [black-pepper], count: 20 }
