vessel: bowl
glaze: teal
tint: butter
napkin: checked
cutlery: spoon
props: [yellow-powder, whole-garlic, whole-tomato]
layers:
  - { surface: orange-curry }
  - { surface: cream-swirl, region: inner }
  - {
      pieces: [cauliflower, chicken-piece, chicken-piece],
      count: 22,
      scale: 1.15,
      coating: cream-swirl,
    }
  - { pieces: [chopped-herbs], region: inner, count: 26 }
