vessel: plate
tint: peach
napkin: plain
cutlery: knife-and-fork
props: [dill-sprig, lemon-slice]
layers:
  - { surface: herb-sauce, region: [48, -8, 28] }
  - { pieces: [potato], region: bottom-left, count: 7 }
  - { pieces: [broccoli], region: [30, 42, 42, 34], count: 9, scale: 1.15 }
  - { pieces: [salmon-fillet], region: [-6, -32, 9], count: 1, angle: -14, scale: 1.35 }
  - { pieces: [lemon-slice], region: [20, -38, 9], count: 1 }
  - { pieces: [dill], region: top, count: 5 }
  - { pieces: [chopped-herbs], region: bottom-left, count: 16 }
