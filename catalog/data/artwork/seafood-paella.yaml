vessel: pan
tint: sage
napkin: plain
cutlery: wooden-spoon
props: [lemon-slice, red-powder, pea]
layers:
  - { surface: yellow-rice }
  - { pieces: [pea, pea, red-pepper-strip], count: 44 }
  - { pieces: [white-fish-piece], region: middle, count: 5 }
  - { pieces: [prawn], region: [0, 0, 54], count: 7, layout: ring, scale: 1.2 }
  - { pieces: [lemon-wedge], region: [0, 0, 14], count: 2, layout: ring, angle: 90 }
