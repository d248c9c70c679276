vessel: glass
tint: sand
napkin: striped
cutlery: spoon
props: [kiwi-slice, spinach, peanut]
layers:
  - { surface: green-smoothie }
  - { pieces: [kiwi-slice], region: [22, -18, 26], count: 2, scale: 1.35 }
  - { pieces: [banana-slice], region: [-4, 26, 22], count: 2, scale: 1.2 }
  - { pieces: [peanut], region: [-28, -6, 20], count: 9 }
