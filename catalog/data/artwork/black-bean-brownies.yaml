vessel: board
tint: sky
napkin: plain
cutlery: knife
props: [brown-powder, date]
layers:
  - copies: [[-54, -30, -4], [0, -34, 3], [54, -30, -2], [-54, 30, 3], [0, 28, -3], [56, 36, 12]]
    scale: 1.15
    layers:
      - { pieces: [brownie], count: 1, angle: 0 }
