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
  const pressControl = (
    role: 'button' | 'checkbox' | 'radio' | 'switch',
    name: LocalizedText,
  ): Promise<void> => page.getByRole(role, { name: localize(name), exact: true }).click();
  const fillField = (name: LocalizedText, value: string): Promise<void> =>
    page.getByRole('textbox', { name: localize(name) }).fill(value);

  await page.getByText(localize({ da: 'Ingen tilbudsavis', en: 'No flyer' })).waitFor();
  await page.getByRole('checkbox', { name: 'Netto' }).click();
  await page.getByRole('checkbox', { name: 'Bilka' }).click();
  await capture(page, 'onboarding-stores');

  await pressControl('button', { da: 'Konto', en: 'Account' });
  await capture(page, 'onboarding-account');
  await pressControl('button', { da: 'Tilbage', en: 'Back' });

  await pressControl('button', NEXT);
  await fillField({ da: 'Postnummer', en: 'Postcode' }, '8000');
  await capture(page, 'onboarding-shopping');

  await pressControl('button', NEXT);
  await capture(page, 'onboarding-persons-empty');

  await pressControl('button', { da: 'Tilføj dig selv', en: 'Add yourself' });
  await pressControl('button', SAVE);
  await capture(page, 'person-invalid');

  await fillField({ da: 'Navn', en: 'Name' }, 'Ida');
  await fillField({ da: 'Alder', en: 'Age' }, '34');
  await pressControl('checkbox', { da: 'Fiberrig', en: 'High fibre' });
  await pressControl('checkbox', { da: 'Nødder', en: 'Nuts' });
  await pressControl('button', { da: 'Fravalgte ingredienser', en: 'Ingredients to avoid' });
  await page.getByRole('checkbox', { name: /^Olive/ }).click();
  await capture(page, 'person-exclusions');

  await pressControl('button', DONE);
  await pressControl('button', { da: 'Måltider ude', en: 'Meals eaten elsewhere' });
  await pressControl('checkbox', { da: 'Frokost, Mandag', en: 'Lunch, Monday' });
  await capture(page, 'person-external-meals');

  await pressControl('button', DONE);
  await pressControl('button', SAVE);
  await pressControl('button', { da: 'Tilføj en person', en: 'Add a person' });
  await pressControl('radio', { da: 'Barn', en: 'Child' });
  await fillField({ da: 'Navn', en: 'Name' }, 'Anne-Sophie Kirkegaard');
  await fillField({ da: 'Alder', en: 'Age' }, '5');
  await page.getByRole('textbox', { name: 'Protein' }).scrollIntoViewIfNeeded();
  await capture(page, 'person-child-targets');

  await pressControl('button', SAVE);
  await capture(page, 'onboarding-persons');

  await pressControl('button', NEXT);
  await pressControl('switch', { da: 'Studietilstand', en: 'Student mode' });
  await capture(page, 'onboarding-budget');

  await setServerDown(page, true);
  await pressControl('button', { da: 'Lav min madplan', en: 'Make my plan' });
  await capture(page, 'onboarding-save-failed');
};
