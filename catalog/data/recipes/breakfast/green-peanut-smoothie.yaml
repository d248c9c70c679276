name:
  da: Grøn morgensmoothie
  en: Green breakfast smoothie
description:
  da: Banan, kiwi og spinat blendet cremet med jordnødder, til morgener med fart på.
  en: Banana, kiwi and spinach blended until creamy with peanuts, for mornings on the move.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: banana, qty: 4, unit: pcs }
  - { ingredientId: kiwi, qty: 2, unit: pcs }
  - {
      ingredientId: spinach,
      qty: 60,
      unit: g,
      note: { da: frisk babyspinat, en: fresh baby leaves },
    }
  - { ingredientId: peanuts, qty: 80, unit: g, note: { da: usaltede, en: unsalted } }
  - { ingredientId: water, qty: 300, unit: ml }
steps:
  - id: cut-fruit
    text:
      da: Skræl bananer og kiwier, og skær dem i grove stykker.
      en: Peel the bananas and kiwis and cut them into chunks.
    activeMin: 3
    ingredientIds: [banana, kiwi]
  - id: rinse-spinach
    text:
      da: Skyl spinaten grundigt, og ryst vandet af.
      en: Rinse the spinach well and shake it dry.
    activeMin: 1
    ingredientIds: [spinach]
  - id: blend-peanuts
    text:
      da: Blend jordnødderne med det kolde vand i 1-2 minutter, til væden er hvid og glat.
      en: Blend the peanuts with the cold water for 1–2 minutes, until white and smooth.
    activeMin: 2
    ingredientIds: [peanuts, water]
  - id: blend-smoothie
    text:
      da: Tilsæt frugt og spinat, blend helt glat, og hæld smoothien i høje glas.
      en: Add the fruit and spinach, blend until completely smooth and pour into tall glasses.
    activeMin: 2
    dependsOn: [cut-fruit, rinse-spinach, blend-peanuts]
reheating:
  da: Drikkes kold samme dag, helst med det samme. Ryst den godt, hvis den har stået i køleskabet.
  en: Drink cold on the day, ideally straight away. Shake well if it has been standing in the fridge.
