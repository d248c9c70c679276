vessel: plate
glaze: pink
tint: mint
napkin: checked
props: [date, brown-powder]
layers:
  - { pieces: [coconut], count: 90 }
  - { pieces: [coconut-ball], region: [0, 0, 46], count: 7, layout: ring, scale: 1.3 }
  - { pieces: [coconut-ball], count: 1, scale: 1.3 }
