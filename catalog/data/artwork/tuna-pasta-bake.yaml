vessel: oven-dish
glaze: teal
tint: sand
napkin: striped
cutlery: wooden-spoon
props: [sweetcorn, pea]
layers:
  - { surface: cheese-sauce }
  - { pieces: [fusilli], scale: 1.25 }
  - { pieces: [melted-mozzarella], count: 9 }
  - { pieces: [tuna], count: 18, scale: 1.1 }
  - { pieces: [pea, sweetcorn], count: 60 }
