vessel: bowl
glaze: charcoal
tint: mint
napkin: checked
cutlery: chopsticks
props: [basil-sprig, whole-chili]
layers:
  - { surface: soy-glaze, region: right }
  - { surface: rice, region: left }
  - { pieces: [pale-mince], region: right }
  - { pieces: [green-bean], region: right, count: 13, scale: 0.8 }
  - { pieces: [chili-slice], region: right, count: 9, scale: 1.2 }
  - { pieces: [basil], region: right, count: 6, scale: 1.2 }
