vessel: deep-plate
glaze: green
tint: butter
napkin: checked
cutlery: spoon
props: [yellow-powder, whole-apple, egg]
layers:
  - { surface: yellow-curry }
  - { surface: rice, region: [-36, -14, 40, 52] }
  - { pieces: [pea], region: right, count: 36 }
  - { pieces: [egg-half], region: [26, 8, 44, 56], count: 4, scale: 1.25 }
  - { pieces: [black-pepper], region: right, count: 20 }
