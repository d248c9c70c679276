vessel: plate
glaze: blue
tint: sand
napkin: striped
props: [pumpkin-seed, sunflower-seed]
layers:
  - copies:
      [[-36, -38, -20], [30, -44, 15], [-44, 14, 70], [44, 6, 100], [-10, 48, 10], [2, -2, -30]]
    scale: 1.15
    layers:
      - { pieces: [seed-cracker], count: 1, angle: 0 }
      - { pieces: [pumpkin-seed, sunflower-seed], region: [0, 0, 25, 16], count: 16 }
