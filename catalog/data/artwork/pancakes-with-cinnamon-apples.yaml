vessel: plate
tint: sand
napkin: checked
cutlery: knife-and-fork
props: [whole-apple, cinnamon-sticks]
layers:
  - {
      pieces: [rolled-pancake],
      region: [0, -12, 42],
      count: 3,
      layout: row,
      angle: -15,
      scale: 1.2,
    }
  - { pieces: [fried-apple], region: [16, 36, 48, 30], count: 9, scale: 1.1 }
  - { surface: cinnamon-dusting, region: [0, -10, 34] }
