vessel: deep-plate
glaze: pale-blue
tint: rose
napkin: plain
cutlery: fork
props: [whole-tomato, whole-garlic, pea]
layers:
  - { surface: tomato-sauce }
  - { pieces: [fusilli], scale: 1.15, coating: tomato-sauce }
  - { pieces: [mackerel], region: inner, count: 8 }
  - { pieces: [pea], count: 34 }
  - { pieces: [chili-flakes], count: 16 }
