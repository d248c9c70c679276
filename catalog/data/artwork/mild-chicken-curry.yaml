vessel: bowl
glaze: teal
tint: rose
napkin: checked
cutlery: spoon
props: [yellow-powder, whole-carrot, pea]
layers:
  - { surface: yellow-curry }
  - { surface: rice, region: [-34, -26, 46] }
  - { pieces: [carrot-slice], region: [26, 22, 54], count: 10, coating: yellow-curry }
  - { pieces: [chicken-piece], region: [26, 22, 54], count: 11, scale: 1.1 }
  - { pieces: [pea], region: [26, 22, 54], count: 28 }
  - { pieces: [chopped-herbs], region: top-left, count: 10 }
