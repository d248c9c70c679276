vessel: pan
tint: rose
napkin: striped
cutlery: chopsticks
props: [cashew, whole-garlic, whole-chili]
layers:
  - { surface: soy-glaze }
  - { pieces: [broccoli, beef-strip, red-pepper-strip, beef-strip], count: 56, scale: 1.15 }
  - { pieces: [cashew], region: inner, count: 12 }
  - { pieces: [chili-flakes], count: 24 }
