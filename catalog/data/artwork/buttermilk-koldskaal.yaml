vessel: bowl
glaze: blue
tint: sand
napkin: striped
cutlery: spoon
props: [lemon-slice, almond]
layers:
  - { surface: vanilla-cream }
  - { pieces: [almond, almond-flake, chopped-nuts], region: [6, 0, 44], count: 34, scale: 1.3 }
  - { pieces: [lemon-zest], region: inner, count: 24, scale: 1.3 }
