name: { da: Mangolassi med clementin, en: Mango and clementine lassi }
description:
  da: Indisk yoghurtdrik med moden mango, clementinsaft og kardemomme.
  en: An Indian yoghurt drink with ripe mango, clementine juice and cardamom.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: mango, qty: 1, unit: pcs, note: { da: moden, en: ripe } }
  - { ingredientId: clementine, qty: 3, unit: pcs }
  - { ingredientId: plain-yoghurt, qty: 450, unit: g }
  - { ingredientId: cardamom, qty: 0.25, unit: tsp }
steps:
  - id: cut-mango
    text:
      da: Skræl mangoen, skær kødet fra stenen, og kom det i en blender.
      en: Peel the mango, cut the flesh from the stone and put it in a blender.
    activeMin: 3
    ingredientIds: [mango]
  - id: blend-fruit
    text:
      da: Pres clementinerne, og blend saften med mangoen til en glat puré.
      en: Squeeze the clementines and blend the juice with the mango to a smooth purée.
    activeMin: 3
    dependsOn: [cut-mango]
    ingredientIds: [clementine]
  - id: add-yoghurt
    text:
      da: Tilsæt den kolde yoghurt, og blend kort, til lassien skummer.
      en: Add the cold yoghurt and blend briefly, until frothy.
    activeMin: 1
    dependsOn: [blend-fruit]
    ingredientIds: [plain-yoghurt]
  - id: finish
    text:
      da: Hæld lassien i glas eller flasker, og drys med kardemomme.
      en: Pour the lassi into glasses or bottles and dust with the cardamom.
    activeMin: 1
    dependsOn: [add-yoghurt]
    ingredientIds: [cardamom]
reheating:
  da: Drikkes kold samme dag. Opbevar den på køl, og ryst eller rør den først.
  en: Drink cold on the day. Keep it chilled and shake or stir it first.
