name:
  da: Stenalderbrød med æble
  en: Nut and seed loaf with apple
description:
  da: Tæt og knasende brød af kerner, mandler og æg med tynde æbleskiver på toppen.
  en: A dense, crunchy loaf of seeds, almonds and egg, topped with thin slices of apple.
servingsBase: 6
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: almonds, qty: 100, unit: g }
  - { ingredientId: egg, qty: 5, unit: pcs }
  - { ingredientId: sunflower-seeds, qty: 120, unit: g }
  - { ingredientId: pumpkin-seeds, qty: 100, unit: g }
  - { ingredientId: chia-seeds, qty: 50, unit: g }
  - { ingredientId: apple, qty: 3, unit: pcs }
  - { ingredientId: water, qty: 75, unit: ml }
  - { ingredientId: salt, qty: 1, unit: tsp }
steps:
  - id: chop-almonds
    text:
      da: Hak mandlerne groft.
      en: Roughly chop the almonds.
    activeMin: 3
    ingredientIds: [almonds]
  - id: mix-batter
    text:
      da: Pisk æg, vand og salt sammen. Rør mandler, solsikkekerner, græskarkerner og chiafrø i, og lad dejen tykne i 10 minutter.
      en: Whisk the eggs, water and salt. Stir in the almonds and all the seeds and leave to thicken for 10 minutes.
    activeMin: 4
    passiveMin: 10
    dependsOn: [chop-almonds]
    ingredientIds: [egg, sunflower-seeds, pumpkin-seeds, chia-seeds, water, salt]
  - id: bake-loaf
    text:
      da: Hæld dejen i en brødform med bagepapir, så den står ca. 5 cm højt. Bag i ca. 45 minutter, til brødet er gyldent, og en kødnål kommer ren ud.
      en: Pour into a lined loaf tin, about 5 cm deep. Bake for about 45 minutes, until golden and a skewer comes out clean.
    activeMin: 2
    passiveMin: 45
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [mix-batter]
  - id: cool-loaf
    text:
      da: Løft brødet op af formen, og lad det køle af på en rist i mindst 25 minutter, så det ikke smuldrer.
      en: Lift the loaf out and cool it on a rack for at least 25 minutes, so that it does not crumble.
    activeMin: 1
    passiveMin: 25
    dependsOn: [bake-loaf]
  - id: slice-loaf
    text:
      da: Skær brødet i skiver. Når det skal spises, skyller du æblerne, fjerner kernehusene og lægger tynde æbleskiver på.
      en: Slice the loaf. When you are ready to eat, rinse, core and thinly slice the apples and lay them on top.
    activeMin: 3
    dependsOn: [cool-loaf]
    ingredientIds: [apple]
reheating:
  da: Opbevar brødet i køleskabet, eller frys det i skiver, og rist dem direkte fra frost. Skær først æblet, når du skal spise.
  en: Keep the loaf in the fridge, or freeze it in slices and toast them from frozen. Cut the apple when you are ready to eat.
