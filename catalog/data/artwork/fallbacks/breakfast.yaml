vessel: plate
tint: mint
napkin: striped
cutlery: spoon
props: [orange-slice, milk]
layers:
  - { pieces: [brand-mark], count: 1 }
  - {
      pieces: [mint, blueberry],
      region: [0, 0, 64],
      count: 24,
      layout: ring,
      angle: 90,
      scale: 1.1,
    }
