vessel: glass
glaze: blue
tint: sand
napkin: striped
props: [oats, banana-slice]
layers:
  - { surface: vanilla-cream }
  - { pieces: [banana-slice], region: [16, -8, 36], count: 4, layout: row, angle: -30, scale: 1.4 }
  - { pieces: [oat-flake], region: bottom-left, count: 20 }
  - { pieces: [straw], region: [-46, -44, 9], count: 1, angle: 45 }
