vessel: deep-plate
glaze: pale-blue
tint: peach
napkin: checked
cutlery: fork
props: [almond, whole-tomato]
layers:
  - { surface: tomato-sauce }
  - { pieces: [green-bean], region: [-42, -4, 26, 56], count: 22, angle: 85 }
  - { pieces: [chicken-meatball], region: [22, 0, 48, 62], count: 8, scale: 1.08 }
  - { pieces: [almond-flake, chopped-herbs], region: right, count: 20 }
