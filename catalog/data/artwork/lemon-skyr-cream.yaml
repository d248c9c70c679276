vessel: glass
glaze: yellow
tint: lilac
napkin: plain
cutlery: spoon
props: [lemon-slice, oil]
layers:
  - { surface: vanilla-cream }
  - { surface: honey-drizzle, region: [0, 4, 36] }
  - { pieces: [lemon-slice], region: [22, -20, 9], count: 1, scale: 1.4 }
  - { pieces: [lemon-zest], region: inner, count: 30, scale: 1.3 }
