vessel: glass
glaze: blue
tint: sand
napkin: striped
cutlery: spoon
props: [oats, banana-slice]
layers:
  - { surface: vanilla-cream }
  - { pieces: [banana-slice], region: [16, -8, 36], count: 4, layout: row, angle: -30, scale: 1.4 }
  - { pieces: [oat-flake], region: bottom-left, count: 20 }
  - { surface: cinnamon-dusting, region: [-20, -18, 16] }
