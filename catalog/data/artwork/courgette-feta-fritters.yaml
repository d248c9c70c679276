vessel: plate
glaze: pink
tint: sage
napkin: plain
cutlery: fork
props: [whole-courgette, mint-sprig]
layers:
  - copies: [[-38, -28, 0], [8, -46, 0], [-42, 22, 0], [-4, -4, 0], [-6, 48, 0]]
    scale: 1.15
    layers:
      - { pieces: [green-patty], count: 1 }
      - { pieces: [feta], region: [0, 0, 14], count: 3, scale: 0.7 }
  - { surface: herb-yoghurt, region: [46, 14, 28, 32] }
  - { pieces: [mint-top], region: [46, 14, 9], count: 1 }
