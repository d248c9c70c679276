vessel: glass
glaze: pink
tint: butter
napkin: striped
cutlery: spoon
props: [brown-powder, oats]
layers:
  - { surface: cocoa-cream }
  - { pieces: [banana-slice], region: [14, -6, 42], count: 5, layout: row, angle: -25, scale: 1.35 }
  - { pieces: [oat-flake], region: left, count: 26 }
