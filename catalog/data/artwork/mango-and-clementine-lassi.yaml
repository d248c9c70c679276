vessel: glass
glaze: teal
tint: butter
napkin: plain
props: [orange-slice, mango-cube]
layers:
  - { surface: mango-cream }
  - { surface: cream-swirl, region: middle }
  - {
      pieces: [orange-segment],
      region: [22, -14, 22],
      count: 3,
      layout: row,
      angle: -40,
      scale: 1.3,
    }
  - { pieces: [mango-cube], region: [-4, 28, 22], count: 5, scale: 1.15 }
  - { pieces: [straw], region: [-46, -44, 9], count: 1, angle: 45 }
