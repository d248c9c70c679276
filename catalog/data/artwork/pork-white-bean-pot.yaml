vessel: pot
glaze: teal
tint: rose
napkin: striped
cutlery: wooden-spoon
props: [whole-carrot, whole-onion, white-bean]
layers:
  - { surface: tomato-sauce }
  - { pieces: [pale-mince], count: 60, coating: tomato-sauce }
  - { pieces: [white-bean, white-bean, potato-cube, carrot-slice], count: 66 }
  - { pieces: [chopped-herbs], count: 18 }
