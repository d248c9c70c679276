vessel: plate
glaze: pale-blue
tint: rose
napkin: striped
cutlery: knife-and-fork
props: [whole-carrot, pea]
layers:
  - { surface: white-sauce, region: [34, 26, 44, 46] }
  - { pieces: [pea, pea, carrot-dice], region: [34, 26, 42, 44], count: 85 }
  - { pieces: [potato], region: [-38, 34, 34], count: 5 }
  - {
      pieces: [breaded-patty],
      region: [-6, -34, 52],
      count: 2,
      layout: row,
      angle: 95,
      scale: 1.08,
    }
  - { pieces: [chopped-herbs], region: bottom-left, count: 12 }
