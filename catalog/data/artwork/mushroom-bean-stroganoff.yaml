vessel: deep-plate
glaze: blue
tint: peach
napkin: striped
cutlery: fork
props: [mushroom, red-powder, cauliflower]
layers:
  - { surface: paprika-sauce }
  - { surface: white-mash, region: [-36, -14, 40, 52] }
  - { pieces: [white-bean], region: right, count: 30, coating: paprika-sauce }
  - { pieces: [mushroom], region: [24, 8, 46, 58], count: 14, scale: 1.1 }
  - { pieces: [chopped-herbs], region: inner, count: 24 }
