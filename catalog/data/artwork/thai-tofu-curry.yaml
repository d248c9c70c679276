vessel: bowl
glaze: green
tint: sand
napkin: checked
cutlery: spoon
props: [lime-slice, whole-chili, edamame]
layers:
  - { surface: coconut-curry }
  - { pieces: [green-bean, red-pepper-strip, edamame], count: 38, coating: coconut-curry }
  - { pieces: [tofu], region: inner, count: 12, scale: 1.1 }
  - { pieces: [lime-wedge], region: [42, -40, 9], count: 1, angle: 45 }
