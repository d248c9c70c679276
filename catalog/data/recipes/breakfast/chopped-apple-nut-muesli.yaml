name:
  da: Frugtmysli med nødder og kokos
  en: Fresh fruit and nut muesli
description:
  da: Mysli uden gryn, hvor hakket æble, mandler og kokos vendes med appelsin.
  en: A grain-free muesli of chopped apple, almonds and coconut, tossed with orange.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: almonds, qty: 100, unit: g }
  - { ingredientId: apple, qty: 2, unit: pcs }
  - { ingredientId: orange, qty: 1, unit: pcs }
  - { ingredientId: desiccated-coconut, qty: 30, unit: g }
  - { ingredientId: cinnamon, qty: 0.5, unit: tsp }
steps:
  - id: chop-almonds
    text:
      da: Hak mandlerne til grove krummer. Til små børn skal de hakkes helt fint.
      en: Chop the almonds to coarse crumbs, or very finely for small children.
    activeMin: 2
    ingredientIds: [almonds]
  - id: dice-apples
    text:
      da: Skyl æblerne, fjern kernehusene, og skær æblerne i helt små tern med skræl.
      en: Rinse and core the apples and chop them very small, skin on.
    activeMin: 3
    ingredientIds: [apple]
  - id: add-orange
    text:
      da: Halvér appelsinen, og pres den ene halvdel over æblerne. Skræl den anden, og skær den i små stykker.
      en: Halve the orange. Squeeze one half over the apples, then peel and chop the other.
    activeMin: 2
    dependsOn: [dice-apples]
    ingredientIds: [orange]
  - id: toss-muesli
    text:
      da: Vend al frugten med mandler, kokosmel og kanel, og fordel myslien i skåle.
      en: Toss all the fruit with the almonds, coconut and cinnamon and divide between bowls.
    activeMin: 1
    dependsOn: [chop-almonds, add-orange]
    ingredientIds: [desiccated-coconut, cinnamon]
reheating:
  da: Spises kold. Frugten kan stå tildækket i køleskabet natten over; vend mandler og kokos i om morgenen.
  en: Eat cold. The fruit keeps overnight, covered, in the fridge; stir in the almonds and coconut in the morning.
