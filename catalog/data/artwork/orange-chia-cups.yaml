vessel: glass
glaze: teal
tint: peach
napkin: striped
cutlery: spoon
props: [orange-slice, cashew]
layers:
  - { surface: mango-cream }
  - { pieces: [chia], count: 230, scale: 1.2 }
  - { pieces: [kiwi-slice], region: [16, -10, 40], count: 3, scale: 1.25 }
  - { pieces: [cashew], region: bottom-left, count: 5, scale: 1.1 }
