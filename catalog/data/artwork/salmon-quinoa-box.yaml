vessel: lunch-box
glaze: teal
tint: butter
napkin: plain
cutlery: fork
props: [dill-sprig, lemon-slice, pea]
layers:
  - { surface: quinoa }
  - { pieces: [pea], count: 64 }
  - { pieces: [salmon-piece], region: inner, count: 10, scale: 1.35 }
  - { pieces: [dill], count: 8, scale: 1.2 }
  - { pieces: [lemon-wedge], region: [56, -46, 9], count: 1, angle: 35, scale: 1.1 }
