vessel: plate
glaze: blue
tint: sand
napkin: striped
cutlery: knife-and-fork
props: [whole-beetroot, egg]
layers:
  - { surface: mustard-sauce, region: [-6, -26, 62, 46] }
  - { pieces: [white-fish-fillet], region: [-8, -30, 9], count: 1, angle: -10, scale: 1.2 }
  - { pieces: [potato], region: bottom-left, count: 5 }
  - { pieces: [beetroot-dice], region: [38, 40, 30, 28] }
  - { pieces: [egg-half], region: [52, -4, 9], count: 1, angle: 70 }
  - { pieces: [chopped-herbs], region: top, count: 20 }
