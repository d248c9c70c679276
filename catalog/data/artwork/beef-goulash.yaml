vessel: deep-plate
tint: butter
napkin: striped
cutlery: spoon
props: [red-powder, whole-onion, whole-carrot]
layers:
  - { surface: chili-sauce }
  - { surface: mashed-potato, region: [-34, -16, 42, 50] }
  - {
      pieces: [carrot-slice, soft-onion],
      region: [24, 14, 46, 52],
      count: 18,
      coating: chili-sauce,
    }
  - { pieces: [beef-cube], region: [24, 14, 46, 52], count: 12, scale: 1.1 }
  - { pieces: [chopped-herbs], region: inner, count: 26 }
