vessel: bowl
glaze: teal
tint: butter
napkin: plain
cutlery: spoon
props: [kiwi-slice, orange-slice]
layers:
  - { pieces: [pineapple-piece, banana-slice, orange-segment], scale: 1.25 }
  - { pieces: [kiwi-slice], region: inner, count: 6, scale: 1.1 }
  - { pieces: [coconut], count: 60 }
