vessel: plate
glaze: teal
tint: rose
napkin: striped
cutlery: knife
props: [red-powder, white-bean]
layers:
  - copies: [[-8, -32, -8], [8, 34, -8]]
    scale: 1.18
    layers:
      - { pieces: [rye-slice], count: 1, angle: 0 }
      - { surface: hummus, region: [0, 0, 31, 22] }
      - { surface: paprika-dusting, region: [0, 0, 24, 14] }
      - { pieces: [white-bean], region: [0, 0, 22, 14], count: 5 }
