name: { da: Melon med ricotta og mynte, en: Melon with ricotta and mint }
description:
  da: Kold melon med limericotta, granatæblekerner og frisk mynte.
  en: Cold melon with lime ricotta, pomegranate seeds and fresh mint.
servingsBase: 4
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: melon, qty: 1, unit: pcs }
  - { ingredientId: pomegranate, qty: 1, unit: pcs }
  - { ingredientId: ricotta, qty: 250, unit: g }
  - { ingredientId: lime, qty: 1, unit: pcs, note: { da: økologisk, en: unwaxed } }
  - { ingredientId: mint, qty: 10, unit: g }
steps:
  - id: cut-melon
    text:
      da: Vask og halvér melonen. Fjern kerner og skræl, og skær kødet i mundrette stykker.
      en: Wash and halve the melon. Remove the seeds and rind and cut the flesh into bite-sized pieces.
    activeMin: 3
    ingredientIds: [melon]
  - id: seed-pomegranate
    text:
      da: Halvér granatæblet, og bank kernerne ud med en ske. Pil de hvide hinder fra.
      en: Halve the pomegranate and knock out the seeds with a spoon. Pick out any white membrane.
    activeMin: 3
    ingredientIds: [pomegranate]
  - id: mix-ricotta
    text:
      da: Vask limen, riv skallen fint, og rør den i ricottaen. Pres saften over melonen.
      en: Wash the lime, finely grate the zest and stir it into the ricotta. Squeeze the juice over the melon.
    activeMin: 2
    dependsOn: [cut-melon]
    ingredientIds: [ricotta, lime]
  - id: finish
    text:
      da: Fordel melonen i skåle, og top med ricotta, granatæblekerner og skyllede mynteblade.
      en: Divide the melon between bowls and top with the ricotta, pomegranate seeds and rinsed mint leaves.
    activeMin: 2
    dependsOn: [seed-pomegranate, mix-ricotta]
    ingredientIds: [mint]
reheating:
  da: Spises kold. Opbevar frugt og ricotta hver for sig i køleskabet.
  en: Eat cold. Keep the fruit and the ricotta separately in the fridge.
