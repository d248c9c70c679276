vessel: plate
glaze: cream
tint: mint
napkin: checked
cutlery: knife-and-fork
props: [brussels-sprout, thyme-sprig]
layers:
  - { surface: gravy, region: [0, -24, 66, 46] }
  - {
      pieces: [meatloaf-slice],
      region: [0, -28, 48],
      count: 3,
      layout: row,
      angle: 80,
      scale: 1.15,
    }
  - { pieces: [potato], region: bottom-left, count: 5 }
  - { pieces: [brussels-sprout], region: bottom-right, count: 10, scale: 1.1 }
  - { pieces: [chopped-herbs], region: bottom-left, count: 14 }
