import { createPerson } from '@sparegryde/domain/portions';
import type { Person } from '@sparegryde/domain/schemas/person';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render-screen';
import { fillField } from '../../testing/user-actions';
import { PersonEditor } from './person-editor';

const ADULT = createPerson({ id: 'adult', name: 'Ida', isChild: false, age: 34 });
const CHILD = createPerson({ id: 'child', name: 'Emil', isChild: true, age: 5 });

async function renderEditor(persons: Person[], personId?: string): Promise<jest.Mock> {
  const onSave = jest.fn();
  await renderScreen(() => <PersonEditor persons={persons} personId={personId} onSave={onSave} />);
  return onSave;
}

async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
}

test('PersonEditor appends a child with the default calorie target of its age', async () => {
  const onSave = await renderEditor([ADULT]);

  await pressControl('radio', 'Child');
  await fillField('Name', 'Emil');
  await fillField('Age', '5');
  await pressControl('button', 'Save');

  expect(onSave).toHaveBeenCalledWith([
    ADULT,
    { ...CHILD, id: expect.any(String), kcalTarget: 1500 },
  ]);
});

test('PersonEditor refuses a child aged 18', async () => {
  const onSave = await renderEditor([CHILD], CHILD.id);

  await fillField('Age', '18');
  await pressControl('button', 'Save');

  expect(screen.getByText('Enter 1–17.')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test('PersonEditor drops adult-only goals when the age falls below 18', async () => {
  const onSave = await renderEditor([{ ...ADULT, goals: ['highFibre', 'lowCarb'] }], ADULT.id);

  await fillField('Age', '17');
  await pressControl('button', 'Save');

  expect(onSave).toHaveBeenCalledWith([{ ...ADULT, age: 17, goals: ['highFibre'] }]);
});

test('PersonEditor deselects lowCarb when highCarb is selected', async () => {
  await renderEditor([{ ...ADULT, goals: ['lowCarb'] }], ADULT.id);

  await pressControl('checkbox', 'High carb');

  expect(screen.getByRole('checkbox', { name: 'Low carb' })).not.toBeChecked();
});

test('PersonEditor offers the override that covers the calorie target of a child', async () => {
  const onSave = await renderEditor([CHILD], CHILD.id);

  await pressControl('button', 'Raise the portion to 75%');
  await pressControl('button', 'Save');

  expect(onSave).toHaveBeenCalledWith([{ ...CHILD, portionFactorOverride: 0.75 }]);
});

test('PersonEditor saves an excluded ingredient found by its Danish name', async () => {
  const onSave = await renderEditor([ADULT], ADULT.id);

  await pressControl('button', 'Ingredients to avoid');
  await fillField('Search ingredients', 'blomkål');
  await pressControl('checkbox', 'Cauliflower');
  await pressControl('button', 'Done');
  await pressControl('button', 'Save');

  expect(onSave).toHaveBeenCalledWith([{ ...ADULT, excludedIngredientIds: ['cauliflower'] }]);
});

test('PersonEditor saves a meal that is eaten elsewhere', async () => {
  const onSave = await renderEditor([ADULT], ADULT.id);

  await pressControl('button', 'Meals eaten elsewhere');
  await pressControl('checkbox', 'Lunch, Tuesday');
  await pressControl('button', 'Done');
  await pressControl('button', 'Save');

  expect(onSave).toHaveBeenCalledWith([{ ...ADULT, externalMeals: [{ day: 1, meal: 'lunch' }] }]);
});

test('PersonEditor removes a person after confirmation', async () => {
  const onSave = await renderEditor([ADULT, CHILD], CHILD.id);

  await pressControl('button', 'Remove Emil');
  await pressControl('button', 'Remove');

  expect(onSave).toHaveBeenCalledWith([ADULT]);
});

test('PersonEditor offers no removal of the only person', async () => {
  await renderEditor([ADULT], ADULT.id);

  expect(screen.queryByRole('button', { name: 'Remove Ida' })).toBeNull();
});
