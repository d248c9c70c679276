name: { da: Brownie med sorte bønner, en: Black bean brownies }
description:
  da: Tæt og saftig kakaokage, hvor bønner og dadler erstatter mel og sukker.
  en: A dense, fudgy cocoa cake in which beans and dates replace the flour and sugar.
servingsBase: 6
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: dates, qty: 180, unit: g }
  - { ingredientId: black-beans, qty: 400, unit: g }
  - { ingredientId: egg, qty: 3, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 4, unit: tbsp }
  - { ingredientId: cocoa-powder, qty: 40, unit: g }
  - { ingredientId: baking-powder, qty: 1, unit: tsp }
  - { ingredientId: vanilla-powder, qty: 0.5, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
steps:
  - id: soak-dates
    text:
      da: Udsten dadlerne, dæk dem med kogende vand, og lad dem trække i 10 minutter.
      en: Stone the dates, cover them with boiling water and leave to soak for 10 minutes.
    activeMin: 4
    passiveMin: 10
    ingredientIds: [dates]
  - id: blend-beans
    text:
      da: Skyl bønnerne grundigt, og hæld vandet fra dadlerne. Blend begge dele helt glat med æg og olie.
      en: Rinse the beans thoroughly and drain the dates. Blend both with the eggs and oil until completely smooth.
    activeMin: 5
    dependsOn: [soak-dates]
    ingredientIds: [black-beans, egg, rapeseed-oil]
  - id: mix-batter
    text:
      da: Tilsæt kakao, bagepulver, vanilje og salt, og blend kort igen.
      en: Add the cocoa, baking powder, vanilla and salt and blend again briefly.
    activeMin: 2
    dependsOn: [blend-beans]
    ingredientIds: [cocoa-powder, baking-powder, vanilla-powder, salt]
  - id: bake-brownies
    text:
      da: Bred dejen ud i et lag på 2 cm i en form med bagepapir. Bag ved 180 °C i 22 minutter, til midten netop er fast.
      en: Spread the batter 2 cm deep in a lined tin. Bake at 180 °C for 22 minutes, until just set in the centre.
    activeMin: 2
    passiveMin: 22
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [mix-batter]
  - id: cool-brownies
    text:
      da: Lad kagen køle af i formen i 20 minutter, før du skærer den i firkanter.
      en: Cool in the tin for 20 minutes before cutting into squares.
    activeMin: 1
    passiveMin: 20
    dependsOn: [bake-brownies]
reheating:
  da: Smager bedst kold dagen efter. Frosne stykker tøs op i køleskabet.
  en: Best cold the next day. Thaw frozen pieces in the fridge.
