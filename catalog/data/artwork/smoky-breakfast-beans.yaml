vessel: deep-plate
glaze: blue
tint: peach
napkin: plain
cutlery: fork
props: [whole-tomato, egg]
layers:
  - { surface: tomato-sauce }
  - { pieces: [white-bean], region: right, count: 62, scale: 1.15, coating: tomato-sauce }
  - { pieces: [scrambled-egg], region: left, scale: 1.5 }
  - { pieces: [black-pepper, chopped-herbs], count: 30 }
