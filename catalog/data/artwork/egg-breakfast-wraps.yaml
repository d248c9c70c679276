vessel: plate
glaze: blue
tint: peach
napkin: striped
props: [egg, whole-tomato, kidney-bean]
layers:
  - copies: [[-10, -32, -18], [0, 34, -8]]
    scale: 1.8
    layers:
      - { pieces: [wrap-half], count: 1, angle: 0 }
      - { pieces: [scrambled-egg], region: [24, 0, 11, 16], count: 9, scale: 0.7 }
      - { pieces: [kidney-bean, red-pepper-dice], region: [24, 0, 11, 15], count: 7, scale: 0.65 }
