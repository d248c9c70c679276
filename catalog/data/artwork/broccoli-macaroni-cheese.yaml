vessel: pan
tint: sky
napkin: striped
cutlery: wooden-spoon
props: [broccoli, cheese-cube]
layers:
  - { surface: cheese-sauce }
  - { pieces: [macaroni], scale: 1.15 }
  - { pieces: [broccoli], region: inner, count: 11 }
  - { pieces: [grated-cheese], region: middle, count: 20 }
  - { pieces: [black-pepper], count: 40 }
