vessel: pot
glaze: blue
tint: peach
napkin: plain
cutlery: wooden-spoon
props: [rice, mushroom, red-powder]
layers:
  - { surface: paprika-sauce }
  - { pieces: [mushroom, red-pepper-strip], count: 28, coating: paprika-sauce }
  - { pieces: [pork-medallion], region: inner, count: 7, scale: 1.2 }
  - { pieces: [chopped-herbs], count: 30 }
