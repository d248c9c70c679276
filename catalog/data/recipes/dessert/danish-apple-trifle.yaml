name: { da: Gammeldags æblekage, en: Danish apple trifle }
description:
  da: Æblegrød, smørristet rasp og flødeskum i lag, som hos mormor.
  en: Stewed apples, butter-toasted crumbs and whipped cream in layers, just like grandmother's.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: apple, qty: 6, unit: pcs }
  - { ingredientId: water, qty: 50, unit: ml }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
  - { ingredientId: butter, qty: 25, unit: g }
  - { ingredientId: breadcrumbs, qty: 80, unit: g }
  - { ingredientId: sugar, qty: 40, unit: g }
  - { ingredientId: cream, qty: 125, unit: ml, note: { da: piskefløde, en: whipping } }
steps:
  - id: cut-apples
    text:
      da: Skræl æblerne, fjern kernehusene, og skær æblerne i små stykker.
      en: Peel and core the apples and cut them into small pieces.
    activeMin: 7
    ingredientIds: [apple]
  - id: stew-apples
    text:
      da: Bring æbler, vand og vanilje i kog, og lad det simre under låg ved svag varme i 15 minutter, til æblerne er helt møre.
      en: Bring the apples, water and vanilla to the boil, then cover and simmer gently for 15 minutes, until completely soft.
    activeMin: 3
    passiveMin: 15
    equipment: pot
    dependsOn: [cut-apples]
    ingredientIds: [water, vanilla-powder]
  - id: cool-apples
    text:
      da: Mos æblerne groft, bred grøden ud i et fad, og lad den køle af i 30 minutter.
      en: Roughly mash the apples, spread them out in a dish and leave to cool for 30 minutes.
    activeMin: 2
    passiveMin: 30
    dependsOn: [stew-apples]
  - id: toast-crumbs
    text:
      da: Smelt smørret, og rist rasp og sukker ved middel varme under omrøring, til det er gyldenbrunt. Hæld det straks ud på en tallerken.
      en: Melt the butter and toast the breadcrumbs and sugar over a medium heat, stirring, until golden brown. Tip straight onto a plate.
    activeMin: 6
    equipment: pan
    ingredientIds: [butter, breadcrumbs, sugar]
  - id: whip-cream
    text:
      da: Pisk fløden til et let skum, og sæt det i køleskabet.
      en: Whip the cream to soft peaks and put it in the fridge.
    activeMin: 3
    ingredientIds: [cream]
  - id: layer
    text:
      da: Læg æblegrød og rasp lagvis i glas, og top med flødeskum. Gem delene hver for sig til portioner, der spises senere.
      en: Layer the apples and crumbs in glasses and top with the cream. For portions to be eaten later, store the parts separately.
    activeMin: 3
    dependsOn: [cool-apples, toast-crumbs, whip-cream]
reheating:
  da: Spises kold. Opbevar grød og flødeskum på køl og raspen tørt. Pisk skummet kort igennem, og læg lagene sammen lige før servering.
  en: Eat cold. Keep the apples and cream in the fridge and the crumbs dry. Whisk the cream briefly and layer just before serving.
