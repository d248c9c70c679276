import { defineTranslations } from './define-translations';

export const about = defineTranslations({
  en: {
    title: 'About Sparegryde',
    independent: {
      title: 'Independent of the stores',
      message: 'Sparegryde is not affiliated with any of the stores.',
    },
    prices: {
      title: 'Prices from public flyers',
      message:
        "Deals come from the chains' public flyers and can sell out. Regular prices and savings are estimates; the price at the till is the one that counts.",
    },
    health: {
      title: 'Not medical advice',
      message:
        'The app is not medical advice. Ask your doctor about a special diet, and always check the pack if you have an allergy.',
    },
    nutrition: {
      title: 'Nutrition from Frida',
      message: "Nutrition figures are calculated from DTU's national food composition database.",
    },
    licences: { title: 'Licences', artwork: 'Icons and type', software: 'Open-source software' },
    storeLinks: "The stores' websites",
    version: 'Version {{version}}',
  },
  da: {
    title: 'Om Sparegryde',
    independent: {
      title: 'Uafhængig af butikkerne',
      message: 'Sparegryde er ikke tilknyttet nogen af butikkerne.',
    },
    prices: {
      title: 'Priser fra tilbudsaviserne',
      message:
        'Tilbuddene kommer fra kædernes offentlige tilbudsaviser og kan blive udsolgt. Normalpriser og besparelser er anslåede. Det er prisen ved kassen, der gælder.',
    },
    health: {
      title: 'Ikke lægelig rådgivning',
      message:
        'Appen er ikke lægelig rådgivning. Tal med din læge om særlig kost, og tjek altid pakken, hvis du har allergi.',
    },
    nutrition: {
      title: 'Næringsindhold fra Frida',
      message: 'Næringstallene er beregnet ud fra DTU’s fødevaredatabase.',
    },
    licences: { title: 'Licenser', artwork: 'Ikoner og skrift', software: 'Open source-software' },
    storeLinks: 'Butikkernes hjemmesider',
    version: 'Version {{version}}',
  },
});
