vessel: plate
glaze: yellow
tint: mint
napkin: checked
props: [whole-apple, almond]
layers:
  - { pieces: [cloche], count: 1 }
