vessel: bowl
glaze: teal
tint: rose
napkin: striped
cutlery: fork
props: [whole-carrot, whole-apple]
layers:
  - { pieces: [grated-carrot], scale: 1.25 }
  - { pieces: [apple-dice], region: inner, count: 20, scale: 1.15 }
  - { pieces: [raisin, sunflower-seed], count: 46, scale: 1.1 }
