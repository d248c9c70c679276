vessel: bowl
glaze: green
tint: peach
napkin: checked
props: [almond, cashew]
layers:
  - { pieces: [almond, cashew, raisin, pumpkin-seed], scale: 1.6 }
  - { pieces: [almond, cashew, raisin], region: inner, count: 36, scale: 1.6 }
