name: { da: Guacamole med peberfrugt, en: Guacamole with pepper strips }
description:
  da: Grov avocadomos med lime og chili, som skovles op med sød peberfrugt.
  en: Chunky avocado with lime and chilli, scooped up with sweet pepper.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: avocado, qty: 2, unit: pcs }
  - { ingredientId: lime, qty: 0.5, unit: pcs }
  - { ingredientId: cumin, qty: 0.25, unit: tsp }
  - { ingredientId: chili-flakes, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
steps:
  - id: mash-avocados
    text:
      da: Halvér avocadoerne, fjern stenene, og mos kødet groft med en gaffel.
      en: Halve and stone the avocados and roughly mash the flesh with a fork.
    activeMin: 2
    ingredientIds: [avocado]
  - id: season
    text:
      da: Pres limesaften i, og rør mosen med spidskommen, chiliflager og salt.
      en: Squeeze in the lime juice and stir in the cumin, chilli flakes and salt.
    activeMin: 1
    dependsOn: [mash-avocados]
    ingredientIds: [lime, cumin, chili-flakes, salt]
  - id: cut-peppers
    text:
      da: Skyl peberfrugterne, fjern kernerne, og skær dem i brede strimler.
      en: Rinse and deseed the peppers and cut them into wide strips.
    activeMin: 3
    ingredientIds: [bell-pepper]
  - id: finish
    text:
      da: Fordel guacamolen i skåle eller bøtter med peberfrugten ved siden af.
      en: Divide the guacamole between bowls or tubs, with the pepper strips on the side.
    activeMin: 1
    dependsOn: [season, cut-peppers]
reheating:
  da: Spises kold samme dag. Læg film helt ned på overfladen, så den ikke bliver brun.
  en: Eat cold on the day. Press cling film onto the surface to stop it browning.
