vessel: pot
glaze: blue
tint: butter
napkin: checked
cutlery: spoon
props: [whole-fennel, olive, whole-tomato]
layers:
  - { surface: tomato-sauce }
  - { pieces: [fennel, courgette-slice], count: 20, coating: tomato-sauce }
  - { pieces: [mussel], region: [0, 0, 52], count: 6, layout: ring, angle: 20, scale: 1.15 }
  - { pieces: [white-fish-piece], region: middle, count: 6, scale: 1.15 }
  - { pieces: [olive], region: inner, count: 8 }
  - { pieces: [dill], region: inner, count: 6 }
