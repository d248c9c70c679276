name:
  da: Yoghurt med rugdrys og pære
  en: Yoghurt with rye crunch and pear
description:
  da: Hurtigt ymerdrys af knust knækbrød og brun farin over yoghurt og saftig pære.
  en: A quick take on the Danish rye topping, with crushed crispbread over yoghurt and juicy pear.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: crispbread, qty: 100, unit: g, note: { da: af rug, en: rye } }
  - { ingredientId: brown-sugar, qty: 1, unit: tbsp }
  - { ingredientId: pear, qty: 2, unit: pcs }
  - { ingredientId: plain-yoghurt, qty: 600, unit: g }
  - { ingredientId: cinnamon, qty: 0.5, unit: tsp }
steps:
  - id: crush-crispbread
    text:
      da: Læg knækbrødet i en pose, og knus det til grove krummer med bunden af et glas.
      en: Put the crispbread in a bag and crush it to coarse crumbs with the base of a glass.
    activeMin: 2
    ingredientIds: [crispbread]
  - id: mix-topping
    text:
      da: Ryst krummerne sammen med brun farin og kanel.
      en: Shake the crumbs together with the brown sugar and cinnamon.
    activeMin: 1
    dependsOn: [crush-crispbread]
    ingredientIds: [brown-sugar, cinnamon]
  - id: dice-pears
    text:
      da: Skyl pærerne, fjern kernehusene, og skær pærerne i tern.
      en: Rinse, core and dice the pears.
    activeMin: 2
    ingredientIds: [pear]
  - id: fill-bowls
    text:
      da: Hæld yoghurten i skåle, og fordel pærer og rugdrys ovenpå.
      en: Pour the yoghurt into bowls and top with the pears and rye crunch.
    activeMin: 1
    dependsOn: [mix-topping, dice-pears]
    ingredientIds: [plain-yoghurt]
reheating:
  da: Spises kold. Drysset holder sig sprødt i et lukket glas, så kom det først på ved bordet.
  en: Eat cold. The topping stays crisp in a closed jar, so add it at the table.
