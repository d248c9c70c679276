vessel: glass
glaze: pink
tint: sky
napkin: striped
props: [kiwi-slice, spinach, peanut]
layers:
  - { surface: green-smoothie }
  - { pieces: [kiwi-slice], region: [22, -18, 26], count: 2, scale: 1.35 }
  - { pieces: [banana-slice], region: [-4, 26, 22], count: 2, scale: 1.2 }
  - { pieces: [peanut], region: [-28, 20, 16], count: 6 }
  - { pieces: [straw], region: [-46, -44, 9], count: 1, angle: 45 }
