vessel: bowl
glaze: terracotta
tint: mint
napkin: striped
cutlery: spoon
props: [spinach, cashew, whole-garlic]
layers:
  - { surface: green-curry }
  - { pieces: [wilted-spinach], count: 16, coating: green-curry }
  - { surface: cream-swirl, region: inner }
  - { pieces: [tofu], region: inner, count: 15, scale: 1.1 }
  - { pieces: [cashew], region: middle, count: 5 }
