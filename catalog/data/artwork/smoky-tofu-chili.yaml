vessel: bowl
glaze: cream
tint: sage
napkin: plain
cutlery: spoon
props: [avocado-half, lime-slice]
layers:
  - { surface: chili-sauce }
  - { pieces: [black-bean, black-bean, red-pepper-dice], count: 76 }
  - { pieces: [tofu], count: 22, scale: 0.85, coating: chili-sauce }
  - {
      pieces: [avocado-slice],
      region: [18, -14, 24],
      count: 4,
      layout: row,
      angle: -30,
      scale: 1.15,
    }
  - { pieces: [pumpkin-seed], region: middle, count: 14 }
  - { pieces: [lime-wedge], region: [-42, 40, 9], count: 1, angle: 220 }
