vessel: bowl
glaze: blue
tint: peach
napkin: plain
cutlery: fork
props: [whole-tomato, whole-red-onion]
layers:
  - { pieces: [white-bean], scale: 1.15 }
  - { pieces: [tomato-half], region: inner, count: 11, scale: 1.1 }
  - { pieces: [tuna], region: inner, count: 13, scale: 1.3 }
  - { pieces: [red-onion], region: inner, count: 12 }
  - { pieces: [dried-herbs], count: 50 }
