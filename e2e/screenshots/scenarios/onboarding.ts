import type { LocalizedText } from '@sparegryde/domain/schemas/common';
import { setServerDown } from '../../support/browser';
import type { Scenario } from '../scenario';

const NEXT = { da: 'Næste', en: 'Next' };
const SAVE = { da: 'Gem', en: 'Save' };
const DONE = { da: 'Færdig', en: 'Done' };

export const captureOnboarding: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers(['meny']);
  const user = await backend.createUser({ settings: null });
  const page = await openApp(user.email);
  const press = (
    role: 'button' | 'checkbox' | 'radio' | 'switch',
    name: LocalizedText,
  ): Promise<void> => page.getByRole(role, { name: localize(name), exact: true }).click();
  const fill = (name: LocalizedText, value: string): Promise<void> =>
    page.getByRole('textbox', { name: localize(name) }).fill(value);

  await page.getByText(localize({ da: 'Ingen tilbudsavis', en: 'No flyer' })).waitFor();
  await page.getByRole('checkbox', { name: 'Netto' }).click();
  await page.getByRole('checkbox', { name: 'Bilka' }).click();
  await capture(page, 'onboarding-stores');

  await press('button', NEXT);
  await fill({ da: 'Postnummer', en: 'Postcode' }, '8000');
  await capture(page, 'onboarding-shopping');

  await press('button', NEXT);
  await capture(page, 'onboarding-persons-empty');

  await press('button', { da: 'Tilføj dig selv', en: 'Add yourself' });
  await press('button', SAVE);
  await capture(page, 'person-invalid');

  await fill({ da: 'Navn', en: 'Name' }, 'Ida');
  await fill({ da: 'Alder', en: 'Age' }, '34');
  await press('checkbox', { da: 'Fiberrig', en: 'High fibre' });
  await press('checkbox', { da: 'Nødder', en: 'Nuts' });
  await press('button', { da: 'Fravalgte råvarer', en: 'Ingredients to avoid' });
  await page.getByRole('checkbox', { name: /^Olive/ }).click();
  await capture(page, 'person-exclusions');

  await press('button', DONE);
  await press('button', { da: 'Måltider ude', en: 'Meals eaten elsewhere' });
  await press('checkbox', { da: 'Frokost, Mandag', en: 'Lunch, Monday' });
  await capture(page, 'person-external-meals');

  await press('button', DONE);
  await press('button', SAVE);
  await press('button', { da: 'Tilføj en person', en: 'Add a person' });
  await press('radio', { da: 'Barn', en: 'Child' });
  await fill({ da: 'Navn', en: 'Name' }, 'Anne-Sophie Kirkegaard');
  await fill({ da: 'Alder', en: 'Age' }, '5');
  await page.getByRole('textbox', { name: 'Protein' }).scrollIntoViewIfNeeded();
  await capture(page, 'person-child-targets');

  await press('button', SAVE);
  await capture(page, 'onboarding-persons');

  await press('button', NEXT);
  await press('switch', { da: 'Studietilstand', en: 'Student mode' });
  await capture(page, 'onboarding-budget');

  await setServerDown(page, true);
  await press('button', { da: 'Lav min madplan', en: 'Make my plan' });
  await capture(page, 'onboarding-save-failed');
};
