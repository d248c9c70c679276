vessel: bowl
glaze: cream
tint: rose
napkin: striped
cutlery: fork
props: [whole-apple, walnut]
layers:
  - { pieces: [kale], scale: 1.2 }
  - { pieces: [apple-wedge], region: inner, count: 9, scale: 1.1 }
  - { pieces: [cheese-cube], region: inner, count: 14, scale: 1.1 }
  - { pieces: [walnut], region: inner, count: 7 }
