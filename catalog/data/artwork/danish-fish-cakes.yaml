vessel: plate
glaze: pale-blue
tint: rose
napkin: plain
cutlery: knife-and-fork
props: [lemon-slice, whole-carrot]
layers:
  - { pieces: [grated-carrot], region: [46, 26, 30, 36] }
  - { pieces: [potato], region: bottom-left, count: 6 }
  - copies: [[-34, -30, 20], [12, -46, -10], [8, -8, 40]]
    scale: 1.12
    layers:
      - { pieces: [fish-cake], count: 1 }
  - { pieces: [remoulade-dollop], region: [50, -26, 9], count: 1, scale: 1.1 }
  - { pieces: [chopped-herbs], region: bottom-left, count: 14 }
