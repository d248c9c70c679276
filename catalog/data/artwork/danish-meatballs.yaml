vessel: plate
tint: mint
napkin: striped
cutlery: knife-and-fork
props: [green-cabbage-head, whole-onion]
layers:
  - { surface: white-sauce, region: [36, 30, 42] }
  - {
      pieces: [white-cabbage, green-cabbage],
      region: [36, 30, 38],
      count: 40,
      coating: white-sauce,
    }
  - { pieces: [potato], region: [-38, 34, 36], count: 5 }
  - copies: [[-42, -26, -50], [2, -52, 10], [44, -28, 40], [0, -10, 0]]
    scale: 1.2
    layers:
      - { pieces: [pork-patty], count: 1, angle: 0 }
  - { pieces: [chopped-herbs], region: bottom-left, count: 16 }
  - { pieces: [black-pepper], region: bottom-right, count: 16 }
