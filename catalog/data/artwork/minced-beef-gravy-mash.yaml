vessel: deep-plate
glaze: pale-blue
tint: sand
napkin: checked
cutlery: fork
props: [whole-carrot, pea, whole-onion]
layers:
  - { surface: mashed-potato }
  - { surface: gravy, region: [8, 4, 48] }
  - { pieces: [beef-mince], region: [8, 4, 44], count: 80 }
  - { pieces: [pea, carrot-dice], region: [8, 4, 48], count: 34 }
  - { pieces: [chopped-herbs], region: inner, count: 12 }
