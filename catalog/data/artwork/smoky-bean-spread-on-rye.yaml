vessel: plate
glaze: pale-blue
tint: rose
napkin: striped
cutlery: knife
props: [red-powder, white-bean]
layers:
  - copies: [[0, -2, -14]]
    scale: 1.85
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { surface: hummus, region: [0, 0, 31, 22] }
      - { surface: paprika-dusting, region: [0, 0, 24, 14] }
      - { pieces: [white-bean], region: [0, 0, 22, 14], count: 5, scale: 0.8 }
      - { pieces: [chopped-herbs], region: [0, 0, 26, 18], count: 14, scale: 0.7 }
