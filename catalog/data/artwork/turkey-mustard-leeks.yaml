vessel: pan
tint: mint
napkin: striped
cutlery: wooden-spoon
props: [whole-leek, mustard-sauce]
layers:
  - { surface: mustard-sauce }
  - { pieces: [leek], count: 20, coating: mustard-sauce }
  - { pieces: [chicken-piece, chicken-piece, broccoli], count: 22, scale: 1.2 }
  - { pieces: [black-pepper], count: 30 }
