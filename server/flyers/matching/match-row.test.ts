import { describe, expect, test } from 'vitest';
import type { FlyerRow } from '../flyer-row';
import { createSizeFields, parseRow } from '../testing/flyer-row-builder';

/** `heading; description`, the expected ids separated by spaces, and fields other than 500 g. */
type MatchCase = [text: string, expectedIds: string, overrides?: Partial<FlyerRow>];

const ONE_PIECE = createSizeFields(1, 'pcs');

function parseText(text: string, overrides: Partial<FlyerRow> = {}): ReturnType<typeof parseRow> {
  const [heading, description = ''] = text.split('; ');
  return parseRow({ heading, description, ...createSizeFields(500, 'g'), ...overrides });
}

const CASES_BY_KIND: Record<string, MatchCase[]> = {
  'compounds and inflections': [
    ['Hakket kyllingebryst', 'minced-chicken'],
    ['Kyllingetern af lårkød', 'chicken-thigh'],
    ['Hvidløg i kurv', 'garlic'],
    ['Løgismose skyr', 'skyr'],
    ['SANDJORDSKARTOFLER', 'potato'],
    ['Store klementiner med blade', 'clementine'],
    ['Crème fraîche 18%', 'creme-fraiche'],
    ['Alexander pærer', 'pear'],
    ['Flæsk i skiver', 'pork-belly-sliced'],
  ],
  'elided compounds': [
    ['Mini- eller kærnemælk', 'milk buttermilk'],
    ['Snackpeber eller -tomater; Kl. 1', 'bell-pepper tomato'],
    ['Bage- eller sødkartofler; Kl. 1', 'potato sweet-potato'],
    ['Kyllingebryst- eller lårfilet', 'chicken-breast chicken-thigh'],
    ['Hakket okse- eller grise/ kalvekød', 'minced-beef minced-pork-veal'],
    ['Andebryst eller -lår', 'duck-breast duck-leg'],
    ['Rød- eller spidskål; Kl. 1', 'red-cabbage pointed-cabbage'],
    ['Okse- eller grisekød i tern', 'diced-beef diced-pork'],
    ['Rejer, kold- eller varmrøget laks', 'prawns smoked-salmon'],
    ['Okse- eller hønsekødssuppe', ''],
  ],
  'words shared between alternatives': [
    ['Mørbrad af lam eller gris', 'pork-tenderloin'],
    ['Hakket kylling eller kyllingebryst', 'minced-chicken chicken-breast'],
    ['Dansk kalv mørbrad, ribeye eller culotte', ''],
    ['Sous vide andebryst eller ribbensteg', ''],
    ['Tørrede abrikoser, mango eller æbler', 'dried-apricots'],
    ['Dansk kyllingebryst, skinke eller rullepølse', 'ham', createSizeFields(200, 'g')],
    ['Marcipan eller dadler', 'dates'],
    ['Hel kylling eller inderfilet', 'whole-chicken chicken-breast'],
    ['Hakket gris eller kylling', 'minced-pork minced-chicken'],
    ['Sorte eller hvide bønner', 'black-beans white-beans'],
    ['Skyr vanilje eller naturel', 'skyr'],
    ['Æbler og pærer; Kl. 1', 'apple pear'],
    ['Marineret lammekølle eller højrebsbøffer', 'beef-steak'],
    ['Culotte eller entrecote af kalv', ''],
    ['Indbagt kulmule eller rejer', 'breaded-fish'],
    ['Jordbær eller hindbær marmelade', ''],
  ],
  brands: [
    ['Marabou mælk eller hasselnød', ''],
    ['Rejeost; Buko', ''],
    ['Lurpak', 'butter'],
    ['Lurpak smørbar', ''],
    ['Gamle Knud; Mellemlagret 45+', 'firm-cheese'],
    ['Tuborg Squash', ''],
    ['Beauvais rødkål', ''],
  ],
  'descriptions under generic headings': [
    ['Kyllingemarked; Brystfilet eller overlår', 'chicken-breast chicken-thigh'],
    ['Grøntsager; Broccoli, ærter eller majs. Frost', 'broccoli peas sweetcorn'],
    ['Hakket kød; Okse eller gris', 'minced-beef minced-pork'],
    ['Pizza; Champignon eller mozzarella', 'frozen-pizza'],
    ['Filodej; Pr. kg 70,00. Du skal bruge: 2 æg', ''],
  ],
  'varieties in the description': [
    ['Skyr; Med lakrids eller citron', ''],
    ['Koteletter; Marinerede eller røgede', ''],
    ['Makrelfilet; Varmrøget', ''],
    ['Yoghurt; Naturel eller vanilje', 'plain-yoghurt'],
    ['Yoghurt', ''],
    ['Skyr; Jordbær eller blåbær', ''],
    ['Kyllingelår; Med BBQ', ''],
    ['Laks; Røget eller gravad', 'smoked-salmon'],
    ['Mandler; Ristede og saltede', ''],
  ],
  'prepared and mixed foods': [
    ['Tun med bønner', ''],
    ['Pærer i lage', ''],
    ['Andebryst à l’orange', ''],
    ['Pålægssalat', ''],
    ['Marmelade', ''],
    ['Indbagt laks med spinat', ''],
    ['Flødekartofler', ''],
    ['Blomkålsris', ''],
    ['Appelsinskal', ''],
    ['Hakket oksekød med grønt', ''],
    ['Hakket okse- og grisekød', ''],
    ['Naanbrød, hvidløg', ''],
    ['Mysli med rosiner eller mandler', ''],
    ['Mango lassi', ''],
    ['Sauce til and eller flæskesteg', ''],
    ['Flæskesteg; Med kartofler og sauce', '', ONE_PIECE],
  ],
  'products that only the pack tells apart': [
    ['Mørbradbøffer', 'pork-tenderloin', { priceOre: 5500 }],
    ['Mørbradbøffer', '', { priceOre: 17_900 }],
    ['Dansk rødkål', '', createSizeFields(1.1, 'kg')],
    ['Dansk rødkål', 'red-cabbage', ONE_PIECE],
    ['Små kartofler', ''],
    ['Mango', '', createSizeFields(40, 'g')],
    ['Ris', '', createSizeFields(250, 'g')],
    ['Mozzarella', 'mozzarella', createSizeFields(125, 'g', 200)],
    ['Kyllingebryst', '', createSizeFields(100, 'g')],
    ['Tomater; Kl. 1', 'tomato', createSizeFields(400, 'g')],
    ['Tomater', 'canned-tomatoes', createSizeFields(400, 'g')],
    ['Rødbeder; Danmark', 'beetroot'],
    ['Rødbeder', 'pickled-beetroot'],
    ['Mozzarella', 'mozzarella', createSizeFields(125, 'g')],
    ['Kartofler; Frost', ''],
  ],
  'drinks, pet food and non-food': [
    ['Andebryst; Hundesnack', ''],
    ['Havregryn; Fra 6 mdr', ''],
    ['Æble; H 8 cm', '', ONE_PIECE],
    ['Pasta trofæ', '', ONE_PIECE],
    ['Squash', '', createSizeFields(150, 'cl')],
    ['Kattemad med laks', ''],
    ['Kyllingefilet til hunde', ''],
    ['Riskoger', '', ONE_PIECE],
    ['LED-pærer', '', ONE_PIECE],
    ['Tandpasta', ''],
    ['Blåbær', '', { department: 'Mejeri' }],
  ],
};

describe.each(Object.entries(CASES_BY_KIND))('%s', (_, cases) => {
  test.each(cases)('matchRow maps "%s" to "%s"', (...[text, expectedIds, overrides]) => {
    expect(
      parseText(text, overrides)
        .map(({ ingredientId }) => ingredientId)
        .join(' '),
    ).toBe(expectedIds);
  });
});

test.each<MatchCase>([
  ['Lammekølle', 'meat-fish'],
  ['Stegte kyllingestrimler', 'ready-meals'],
  ['Røget ørred', 'cold-cuts'],
  ['Skyr jordbær', 'dairy'],
  ['Kanelsnegle', 'bread'],
  ['Haribo', 'sweets-snacks'],
  ['Hundekiks', 'household'],
  ['Vallebo Classic', 'drinks', createSizeFields(75, 'cl')],
  ['Vallebo Classic', 'pantry'],
  ['Vallebo Classic', 'other', ONE_PIECE],
])('matchRow puts the unmatched "%s" in %s', (...[text, category, overrides]) => {
  expect(parseText(text, overrides)).toMatchObject([{ ingredientId: null, category }]);
});
