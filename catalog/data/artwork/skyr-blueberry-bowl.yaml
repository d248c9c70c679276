vessel: bowl
glaze: terracotta
tint: sky
napkin: plain
cutlery: spoon
props: [blueberry, almond]
layers:
  - { surface: yoghurt }
  - {
      pieces: [banana-slice],
      region: [-34, -10, 46],
      count: 6,
      layout: row,
      angle: 20,
      scale: 1.35,
    }
  - { pieces: [blueberry], region: [30, 8, 36, 50], count: 42, scale: 1.15 }
  - { pieces: [almond], region: [-10, 44, 26, 20], count: 7 }
