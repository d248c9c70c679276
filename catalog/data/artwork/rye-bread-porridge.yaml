vessel: deep-plate
tint: peach
napkin: plain
cutlery: spoon
props: [rye-slice, orange-slice]
layers:
  - { surface: milk }
  - { surface: rye-porridge, region: [0, 0, 58] }
  - { surface: cream-swirl, region: center }
  - {
      pieces: [orange-segment],
      region: [22, -12, 26],
      count: 4,
      layout: row,
      angle: -40,
      scale: 1.2,
    }
  - { pieces: [raisin, lemon-zest], region: middle, count: 18 }
