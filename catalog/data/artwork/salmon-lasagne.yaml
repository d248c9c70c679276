vessel: plate
glaze: teal
tint: peach
napkin: striped
cutlery: knife-and-fork
props: [spinach, lemon-slice]
layers:
  - { surface: white-sauce, region: [2, 8, 68, 62] }
  - {
      pieces: [wilted-spinach, salmon-piece],
      region: [2, 6, 60],
      count: 14,
      layout: ring,
      angle: 60,
      scale: 0.9,
    }
  - { pieces: [spinach-lasagne], count: 1, angle: 10, scale: 1.15 }
  - { pieces: [salmon-piece], region: [0, -4, 28], count: 3 }
  - { pieces: [lemon-zest, chopped-herbs], region: middle, count: 22 }
