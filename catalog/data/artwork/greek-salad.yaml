vessel: bowl
glaze: blue
tint: sand
napkin: checked
cutlery: fork
props: [olive, whole-tomato, whole-red-onion]
layers:
  - { pieces: [chickpea], count: 120 }
  - { pieces: [tomato-half, cucumber-slice], count: 30, scale: 1.2 }
  - { pieces: [red-onion-ring], region: inner, count: 5, scale: 1.2 }
  - { pieces: [feta, olive], region: inner, count: 17, scale: 1.45 }
  - { pieces: [dried-herbs], count: 50 }
