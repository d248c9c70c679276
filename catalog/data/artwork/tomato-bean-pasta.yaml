vessel: lunch-box
glaze: green
tint: rose
napkin: striped
cutlery: fork
props: [whole-tomato, thyme-sprig]
layers:
  - { surface: tomato-sauce }
  - { pieces: [penne], scale: 1.2, coating: tomato-sauce }
  - { pieces: [white-bean], count: 36, scale: 1.1 }
  - { pieces: [tomato-dice], count: 14 }
  - { pieces: [dried-herbs], count: 50 }
