vessel: oven-dish
glaze: blue
tint: rose
napkin: striped
cutlery: wooden-spoon
props: [cauliflower, grated-carrot, egg]
layers:
  - { surface: cheese-crust }
  - { pieces: [cauliflower], region: inner, count: 14, scale: 1.35, coating: cheese-crust }
  - { pieces: [crumble], count: 50, scale: 0.55 }
  - { pieces: [chopped-herbs], count: 20 }
