vessel: oven-dish
glaze: blue
tint: rose
napkin: plain
cutlery: wooden-spoon
props: [basil-sprig, whole-tomato, whole-garlic]
layers:
  - { surface: tomato-sauce }
  - { pieces: [aubergine-slice], count: 18, scale: 1.25, coating: tomato-sauce }
  - { pieces: [melted-mozzarella], region: inner, count: 9, scale: 1.15 }
  - { pieces: [parmesan], region: inner, count: 20 }
  - { pieces: [basil], region: inner, count: 7, scale: 1.2 }
