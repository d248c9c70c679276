vessel: plate
glaze: pale-blue
tint: sand
napkin: plain
cutlery: fork
props: [brown-powder, date]
layers:
  - copies: [[-30, -30, -8], [31, -29, 7], [-30, 31, 6], [31, 31, -7]]
    scale: 1.28
    layers:
      - { pieces: [brownie], count: 1, angle: 0 }
