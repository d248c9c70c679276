vessel: bowl
glaze: teal
tint: butter
napkin: checked
cutlery: spoon
props: [whole-apple, orange-slice, almond]
layers:
  - { pieces: [apple-dice, apple-dice, orange-segment], scale: 1.2 }
  - { pieces: [almond], region: inner, count: 16 }
  - { pieces: [coconut], count: 70 }
