import { createTestPerson } from '@sparegryde/domain/testing/builders';
import { createPlanSession, finishTestSession } from '@sparegryde/domain/testing/prep-builders';
import { screen } from '@testing-library/react-native';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { mergeServerSession } from '../../stores/prep-session-store';
import { TEST_NOW_MS } from '../../testing/fake-services';
import { buildPlan, PLAN_WEEK_ID } from '../../testing/plan-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { LabelsScreen } from './labels-screen';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => undefined),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/labels.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const PARAMS = { weekId: PLAN_WEEK_ID, night: 1 };
const FAILURE_TEXT = "The labels couldn't be printed or shared. Try again.";

async function renderLabels(personName = 'Anna'): Promise<void> {
  const plan = buildPlan({ persons: [createTestPerson({ name: personName })] });
  const session = finishTestSession(createPlanSession(plan, 1), TEST_NOW_MS);
  await renderScreen(LabelsScreen, {
    params: PARAMS,
    seedStores: () => mergeServerSession(session),
  });
}

async function printLabels(): Promise<string> {
  await pressButton('Print');
  return jest.mocked(Print.printAsync).mock.lastCall?.[0].html ?? '';
}

test("LabelsScreen lists a box for Tuesday's packed lunch", async () => {
  await renderLabels();
  expect(screen.getByText('Tuesday · Lunch')).toBeOnTheScreen();
});

test('LabelsScreen prints every fact of a box on its label', async () => {
  await renderLabels();
  const labels = (await printLabels()).split('<article>');
  const label = labels.find((html) => html.includes('Thursday · Dinner')) ?? '';
  expect(
    label
      .replace(/<[^>]+>/g, '')
      .trim()
      .split(/\s*\n\s*/),
  ).toEqual([
    'Freezer',
    'Chicken curry',
    'Thursday · Dinner',
    'Anna · 1 portion',
    'Cooked 11 January 2027 · Eat by 11 Apr',
    'Heat until piping hot.',
  ]);
});

test("LabelsScreen prints a person's name as text when it contains markup", async () => {
  await renderLabels('<i>Bo</i> & co');
  const html = await printLabels();
  expect(html).toContain('&lt;i&gt;Bo&lt;/i&gt; &amp; co');
  expect(html).not.toContain('<i>');
});

test('LabelsScreen shares the labels as a PDF file', async () => {
  await renderLabels();
  await pressButton('Share PDF');
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    'file:///cache/labels.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('LabelsScreen reports a failure to print', async () => {
  jest.mocked(Print.printAsync).mockRejectedValueOnce(new Error('No print service'));
  await renderLabels();
  await pressButton('Print');
  expect(await screen.findByText(FAILURE_TEXT)).toBeOnTheScreen();
});

test('LabelsScreen reports nothing when the print dialog is closed', async () => {
  jest.mocked(Print.printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await renderLabels();
  await pressButton('Print');
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
});

test('LabelsScreen explains that a night without a session has no labels', async () => {
  await renderScreen(LabelsScreen, { params: PARAMS });
  expect(screen.getByText('No labels yet')).toBeOnTheScreen();
});
