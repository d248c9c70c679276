vessel: bowl
tint: mint
napkin: striped
cutlery: spoon
props: [whole-beetroot, rye-slice]
layers:
  - { surface: beetroot-soup }
  - {
      pieces: [grated-beetroot, white-cabbage, grated-beetroot, grated-carrot],
      count: 56,
      coating: beetroot-soup,
    }
  - { pieces: [beef-cube], region: inner, count: 9, coating: beetroot-soup }
  - { pieces: [cream-dollop], count: 1, scale: 1.3 }
  - { pieces: [black-pepper], region: center, count: 14 }
  - { pieces: [chopped-herbs], region: middle, count: 14 }
