vessel: oven-dish
glaze: red
tint: sky
napkin: striped
cutlery: wooden-spoon
props: [broccoli, penne]
layers:
  - { surface: cheese-sauce }
  - { pieces: [penne], scale: 1.15 }
  - { pieces: [melted-mozzarella], region: inner, count: 7 }
  - { pieces: [chicken-piece, broccoli], count: 20, scale: 1.1 }
  - { pieces: [grated-cheese], count: 36 }
