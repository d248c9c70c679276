name: { da: Sprøde kikærter med karry, en: Crispy curried chickpeas }
description:
  da: Ovnristede kikærter, der knaser som nødder og koster en brøkdel.
  en: Roasted chickpeas that crunch like nuts at a fraction of the price.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: chickpeas, qty: 800, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2.5, unit: tbsp }
  - { ingredientId: curry-powder, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
steps:
  - id: dry-chickpeas
    text:
      da: Skyl kikærterne, og gnid dem helt tørre i et rent viskestykke. Fjern de løse skaller.
      en: Rinse the chickpeas and rub them completely dry in a clean tea towel. Discard any loose skins.
    activeMin: 4
    ingredientIds: [chickpeas]
  - id: roast-chickpeas
    text:
      da: Vend kikærterne med olien, bred dem ud i ét lag på en bageplade, og rist dem ved 200 °C i 30 minutter.
      en: Toss the chickpeas with the oil, spread them in one layer on a baking tray and roast at 200 °C for 30 minutes.
    activeMin: 2
    passiveMin: 30
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [dry-chickpeas]
    ingredientIds: [rapeseed-oil]
  - id: season-chickpeas
    text:
      da: Vend kikærterne med karry og salt, og rist dem 7 minutter mere, til de er tørre og gyldne.
      en: Toss the chickpeas with the curry powder and salt and roast for 7 minutes more, until dry and golden.
    activeMin: 1
    passiveMin: 7
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-chickpeas]
    ingredientIds: [curry-powder, salt]
  - id: cool-chickpeas
    text:
      da: Tag kikærterne ud, og lad dem køle af på pladen i 10 minutter. De bliver sprødere imens.
      en: Take the chickpeas out and leave them on the tray for 10 minutes. They crisp up as they cool.
    activeMin: 1
    passiveMin: 10
    dependsOn: [season-chickpeas]
reheating:
  da: Opbevares i køleskabet. Er de blevet bløde, så giv dem 5 minutter ved 200 °C.
  en: Keep in the fridge. If they have softened, give them 5 minutes at 200 °C.
