vessel: tray
tint: butter
napkin: checked
cutlery: wooden-spoon
props: [lemon-slice, whole-tomato, whole-courgette]
layers:
  - { pieces: [roast-chickpea], count: 110 }
  - {
      pieces: [courgette-slice, red-pepper-strip, yellow-pepper-strip, tomato-half, onion-wedge],
      count: 54,
      scale: 1.15,
    }
  - { pieces: [halloumi], region: inner, count: 7, scale: 1.2 }
  - { pieces: [dried-herbs], count: 40 }
