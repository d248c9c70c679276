vessel: plate
tint: sage
napkin: striped
props: [avocado-half, lime-slice]
layers:
  - {
      pieces: [red-pepper-strip, yellow-pepper-strip],
      region: [0, 0, 58],
      count: 26,
      layout: ring,
      angle: 20,
      scale: 1.4,
    }
  - { surface: avocado-mash, region: [0, 0, 42] }
  - { pieces: [avocado-dice], region: [0, 0, 34], count: 8 }
  - { pieces: [chili-flakes], region: center, count: 24 }
  - { pieces: [lime-wedge], region: [14, -14, 9], count: 1, angle: 30 }
