vessel: plate
tint: sage
napkin: checked
cutlery: knife-and-fork
props: [whole-onion, thyme-sprig]
layers:
  - { surface: gravy, region: [-20, -18, 54, 50] }
  - { pieces: [potato], region: bottom-right, count: 6 }
  - { pieces: [green-bean], region: [-28, 52, 40, 20], count: 16, angle: 15 }
  - { pieces: [beef-patty], region: [-18, -22, 9], count: 1, scale: 1.4 }
  - { pieces: [soft-onion], region: [-18, -22, 27], count: 26, scale: 1.15 }
  - { pieces: [chopped-herbs], region: bottom-right, count: 16 }
