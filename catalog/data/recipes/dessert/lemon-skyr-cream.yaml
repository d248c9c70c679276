name: { da: Citroncreme med skyr, en: Lemon skyr cream }
description:
  da: Luftig og syrlig som citronfromage, men klar på ti minutter.
  en: As light and sharp as a lemon mousse, but ready in ten minutes.
servingsBase: 4
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: lemon, qty: 1, unit: pcs, note: { da: økologisk, en: unwaxed } }
  - { ingredientId: skyr, qty: 500, unit: g }
  - { ingredientId: honey, qty: 2, unit: tbsp }
  - { ingredientId: cream, qty: 150, unit: ml, note: { da: piskefløde, en: whipping } }
steps:
  - id: prepare-lemon
    text:
      da: Vask citronen, riv det gule af skallen fint, og pres saften af halvdelen.
      en: Wash the lemon, finely grate the zest and squeeze the juice from half of it.
    activeMin: 2
    ingredientIds: [lemon]
  - id: mix-skyr
    text:
      da: Rør skyren glat med honning, citronsaft og det meste af skallen.
      en: Stir the skyr with the honey, lemon juice and most of the zest until smooth.
    activeMin: 2
    dependsOn: [prepare-lemon]
    ingredientIds: [skyr, honey]
  - id: whip-cream
    text:
      da: Pisk fløden til et blødt skum.
      en: Whip the cream to soft peaks.
    activeMin: 3
    ingredientIds: [cream]
  - id: fold
    text:
      da: Vend flødeskummet forsigtigt i skyren. Fordel cremen i glas, og drys med resten af citronskallen.
      en: Gently fold the cream into the skyr. Spoon into glasses and sprinkle with the rest of the zest.
    activeMin: 2
    dependsOn: [mix-skyr, whip-cream]
reheating:
  da: Spises kold. Cremen bliver lidt fastere efter en nat i køleskabet.
  en: Eat cold. It sets a little after a night in the fridge.
