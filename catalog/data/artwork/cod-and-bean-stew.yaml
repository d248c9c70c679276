vessel: pot
glaze: cream
tint: mint
napkin: plain
cutlery: wooden-spoon
props: [red-powder, whole-garlic, whole-tomato]
layers:
  - { surface: tomato-sauce }
  - {
      pieces: [white-bean, white-bean, potato-cube, red-pepper-strip],
      count: 58,
      coating: tomato-sauce,
    }
  - { pieces: [white-fish-piece], region: inner, count: 7, scale: 1.45 }
  - { pieces: [chopped-herbs], count: 30 }
