vessel: bowl
glaze: pale-blue
tint: peach
napkin: striped
cutlery: fork
props: [avocado-half, dill-sprig, lemon-slice]
layers:
  - { pieces: [lettuce], scale: 1.1 }
  - { pieces: [cucumber-slice], region: bottom-left, count: 6 }
  - {
      pieces: [avocado-slice],
      region: [-12, -38, 34],
      count: 4,
      layout: row,
      angle: 65,
      scale: 1.2,
    }
  - { pieces: [prawn], region: [22, 16, 48], count: 9, scale: 1.1 }
  - { pieces: [dill], region: inner, count: 6 }
