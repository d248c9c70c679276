vessel: bowl
glaze: red
tint: sky
napkin: checked
props: [popcorn, red-powder]
layers:
  - { pieces: [popcorn], scale: 1.2 }
  - { pieces: [popcorn], region: inner, count: 30, scale: 1.3 }
  - { pieces: [chili-flakes], count: 110, scale: 0.7 }
