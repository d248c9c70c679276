vessel: bowl
glaze: cream
tint: lilac
napkin: checked
cutlery: spoon
props: [whole-carrot, thyme-sprig, whole-tomato]
layers:
  - { surface: tomato-sauce }
  - {
      pieces: [macaroni, white-bean, carrot-slice, green-cabbage],
      count: 70,
      coating: tomato-sauce,
    }
  - { pieces: [chopped-herbs], region: inner, count: 28 }
