vessel: tray
tint: sage
napkin: striped
cutlery: knife-and-fork
props: [whole-apple, walnut, brussels-sprout]
layers:
  - {
      pieces: [brussels-sprout, brussels-sprout, roast-parsnip, fried-apple],
      count: 58,
      scale: 1.1,
    }
  - { pieces: [salmon-fillet], region: [0, 0, 52], count: 2, layout: row, angle: -20, scale: 1.25 }
  - { pieces: [walnut], count: 8 }
