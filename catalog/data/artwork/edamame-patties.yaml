vessel: plate
tint: butter
napkin: plain
cutlery: knife-and-fork
props: [lime-slice, edamame, whole-spring-onion]
layers:
  - { pieces: [red-cabbage], region: right }
  - copies: [[-36, -34, 0], [-46, 10, 0], [-14, 44, 0], [-4, -4, 0]]
    scale: 1.12
    layers:
      - { pieces: [green-patty], count: 1 }
      - { pieces: [sesame], region: [0, 0, 15], count: 14 }
  - { pieces: [lime-wedge], region: [42, -30, 9], count: 1, angle: 50 }
  - { pieces: [spring-onion, sesame], region: right, count: 26 }
