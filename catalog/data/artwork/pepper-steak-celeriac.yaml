vessel: plate
tint: peach
napkin: plain
cutlery: knife-and-fork
props: [black-powder, whole-celeriac]
layers:
  - { surface: cream-gravy, region: [-8, -24, 58, 44] }
  - { pieces: [roast-parsnip], region: [-30, 42, 40, 30], count: 13, angle: 25 }
  - { pieces: [green-bean], region: [44, 30, 28, 36], count: 17, angle: -55 }
  - { pieces: [steak], region: [-6, -26, 9], count: 1, angle: -14, scale: 1.2 }
  - { pieces: [black-pepper], region: [-6, -26, 50, 36], count: 60, scale: 1.5 }
