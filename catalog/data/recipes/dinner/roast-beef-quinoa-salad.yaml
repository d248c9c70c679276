name:
  da: Roastbeef med rødbedesalat
  en: Roast beef with beetroot quinoa
description:
  da: Tynde skiver rosa okse på quinoa med bagte rødbeder, rucola og sennepsdressing.
  en: Thin slices of pink beef on quinoa with roast beetroot, rocket and a mustard dressing.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
ingredients:
  - { ingredientId: beef-roast, qty: 600, unit: g, note: { da: roastbeef, en: topside } }
  - { ingredientId: beetroot, qty: 700, unit: g }
  - { ingredientId: quinoa, qty: 220, unit: g }
  - { ingredientId: mustard, qty: 1, unit: tbsp }
  - { ingredientId: capers, qty: 30, unit: g }
  - { ingredientId: lettuce, qty: 75, unit: g, note: { da: rucola, en: rocket } }
  - { ingredientId: olive-oil, qty: 4, unit: tbsp }
  - { ingredientId: water, qty: 450, unit: ml }
  - { ingredientId: vinegar, qty: 2, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 1, unit: tsp }
steps:
  - id: roast-beetroot
    text:
      da: Skræl rødbederne, og skær dem i tynde både. Vend dem med en fjerdedel af olien og en tredjedel af saltet, og bag dem i 40 minutter.
      en: Peel the beetroot and cut into thin wedges. Toss with a quarter of the oil and a third of the salt and roast for 40 minutes.
    activeMin: 7
    passiveMin: 40
    equipment: oven
    ovenTemperatureC: 180
    ingredientIds: [beetroot, olive-oil, salt]
    ingredientShares: { olive-oil: 0.25, salt: 0.33 }
  - id: sear-beef
    text:
      da: Gnid kødet med peber, resten af saltet og en fjerdedel af olien. Brun det godt på alle sider på en varm pande.
      en: Rub the beef with the pepper, remaining salt and a quarter of the oil. Brown it well on all sides in a hot pan.
    activeMin: 6
    equipment: pan
    ingredientIds: [beef-roast, olive-oil, salt, black-pepper]
    ingredientShares: { olive-oil: 0.25, salt: 0.67 }
  - id: roast-beef
    text:
      da: Læg kødet i et fad, og steg det i ca. 25 minutter, til det er 56-58 °C i midten.
      en: Put the beef in a dish and roast for about 25 minutes, until 56–58 °C in the centre.
    activeMin: 1
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [sear-beef]
  - id: rest-beef
    text:
      da: Tag kødet ud, og lad det hvile i 15 minutter.
      en: Take the beef out and rest it for 15 minutes.
    activeMin: 1
    passiveMin: 15
    dependsOn: [roast-beef]
  - id: cook-quinoa
    text:
      da: Skyl quinoaen grundigt, bring den i kog i vandet, og lad den simre under låg i 15 minutter.
      en: Rinse the quinoa well, bring it to the boil in the water, cover and simmer for 15 minutes.
    activeMin: 4
    passiveMin: 15
    equipment: pot
    ingredientIds: [quinoa, water]
  - id: dress-salad
    text:
      da: Pisk sennep, eddike og resten af olien sammen, og vend dressingen med quinoa, rødbeder og kapers.
      en: Whisk the mustard, vinegar and remaining oil together and toss with the quinoa, beetroot and capers.
    activeMin: 3
    dependsOn: [roast-beetroot, cook-quinoa]
    ingredientIds: [mustard, capers, vinegar, olive-oil]
    ingredientShares: { olive-oil: 0.5 }
  - id: carve-beef
    text:
      da: Skær kødet i helt tynde skiver, og fordel det på salaten. Læg rucolaen på, lige før du spiser.
      en: Slice the beef very thinly and lay it over the salad. Add the rocket just before eating.
    activeMin: 4
    dependsOn: [rest-beef, dress-salad]
    ingredientIds: [lettuce]
reheating:
  da: Spises kold direkte fra køleskabet. Gem rucolaen for sig, og hold kødet tildækket, så det ikke tørrer ud.
  en: Eat cold from the fridge. Keep the rocket separate and the beef covered so that it does not dry out.
