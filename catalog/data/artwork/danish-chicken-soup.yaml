vessel: deep-plate
tint: sand
napkin: striped
cutlery: spoon
props: [whole-leek, whole-carrot, whole-parsnip]
layers:
  - { surface: broth }
  - { pieces: [carrot-slice, leek, shredded-chicken, shredded-chicken], count: 36, coating: broth }
  - { pieces: [dumpling], region: inner, count: 8, scale: 1.1 }
  - { pieces: [chopped-herbs], count: 26 }
