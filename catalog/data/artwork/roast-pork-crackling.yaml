vessel: plate
tint: lilac
napkin: striped
cutlery: knife-and-fork
props: [red-cabbage-head, whole-apple, bay-leaf]
layers:
  - { surface: gravy, region: [0, -18, 58, 42] }
  - { pieces: [braised-red-cabbage], region: [38, 36, 38] }
  - { pieces: [potato], region: bottom-left, count: 5 }
  - {
      pieces: [pork-roast-slice],
      region: [0, -26, 34],
      count: 3,
      layout: row,
      angle: -10,
      scale: 1.35,
    }
  - { pieces: [chopped-herbs], region: bottom-left, count: 12 }
