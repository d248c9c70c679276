vessel: slate
tint: sky
napkin: plain
props: [sweetcorn, black-bean]
layers:
  - { pieces: [lettuce], region: [50, 0, 34, 66], count: 6 }
  - copies: [[-14, -34, -14], [-8, 36, 8]]
    scale: 1.65
    layers:
      - { pieces: [wrap-half], count: 1, angle: 0 }
      - { pieces: [lettuce], region: [25, 0, 9, 14], count: 3, scale: 0.45 }
      - { pieces: [black-bean, sweetcorn], region: [24, 0, 11, 16], count: 22, scale: 0.65 }
