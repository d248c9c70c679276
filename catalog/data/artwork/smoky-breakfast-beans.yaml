vessel: deep-plate
glaze: blue
tint: peach
napkin: plain
cutlery: fork
props: [whole-tomato, egg]
layers:
  - { surface: tomato-sauce, region: right }
  - { pieces: [white-bean], region: right, coating: tomato-sauce }
  - { pieces: [scrambled-egg], region: left, scale: 1.25 }
  - { pieces: [black-pepper, chopped-herbs], count: 30 }
