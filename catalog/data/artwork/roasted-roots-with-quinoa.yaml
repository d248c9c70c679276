vessel: bowl
glaze: green
tint: peach
napkin: checked
cutlery: fork
props: [whole-beetroot, hazelnut, whole-parsnip]
layers:
  - { surface: quinoa }
  - {
      pieces: [beetroot-wedge, roast-parsnip, brussels-sprout, celeriac-cube],
      count: 34,
      scale: 1.1,
    }
  - { pieces: [feta, hazelnut], region: inner, count: 20 }
