import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { planWeeksResource } from '../../stores/plan-store';
import { buildPlan, PLAN_WEEK_ID } from '../../testing/plan-fixtures';
import {
  advanceMinutes,
  createPrepServices,
  installFakeClock,
  PAID_PROFILE,
  startPastaNight,
} from '../../testing/prep-fixtures';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { PrepScreen } from './prep-screen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

installFakeClock();

function renderCooking(profile = PAID_PROFILE): ReturnType<typeof renderScreen> {
  return renderScreen(PrepScreen, {
    services: createPrepServices(),
    profile,
    seedStores: startPastaNight,
  });
}

async function advanceToWaitingState(): Promise<void> {
  await pressButton('Done, start timer');
  await pressButton('Done, next step');
}

test('CookingScreen shows the amounts of the current step, scaled to the batch', async () => {
  await renderCooking();
  expect(await screen.findByText('900 g carrots')).toBeOnTheScreen();
});

test('CookingScreen keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderCooking();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('CookingScreen counts a timer down from the tap', async () => {
  await renderCooking();
  await advanceMinutes(3);
  await pressButton('Done, start timer');
  await advanceMinutes(4);
  expect(screen.getByText('06:00')).toBeOnTheScreen();
});

test('CookingScreen says what it waits for when no step can start', async () => {
  await renderCooking();
  await advanceToWaitingState();
  expect(screen.getByText('Waiting for: Carrots')).toBeOnTheScreen();
});

test('CookingScreen moves on by itself when the awaited timer expires', async () => {
  await renderCooking();
  await advanceToWaitingState();
  await advanceMinutes(10);
  expect(screen.getByRole('button', { name: 'Done, next step' })).toBeOnTheScreen();
});

test('CookingScreen says what to do with a pot whose timer rings during another step', async () => {
  await renderCooking();
  await pressButton('Done, start timer');
  await advanceMinutes(10);
  expect(screen.getByRole('alert')).toHaveTextContent(/Take it off the heat.*Next: drain/);
});

test('CookingScreen adds a minute to a timer', async () => {
  await renderCooking();
  await pressButton('Done, start timer');
  await pressButton(/^Timer for Carrots/);
  await pressButton('Add a minute');
  expect(screen.getByRole('button', { name: 'Timer for Carrots, 11:00 left' })).toBeOnTheScreen();
});

test('CookingScreen stops the timers while it is paused', async () => {
  await renderCooking();
  await pressButton('Done, start timer');
  await pressButton('Pause');
  await advanceMinutes(5);
  await pressButton('Resume');
  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test("CookingScreen shows the previous step without stopping that step's timer", async () => {
  await renderCooking();
  await pressButton('Done, start timer');
  await pressButton('Previous step');
  expect(screen.getByText('boil')).toBeOnTheScreen();
  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('CookingScreen reopens a step that was completed by mistake', async () => {
  await renderCooking();
  await pressButton('Done, start timer');
  await pressButton('Previous step');
  await pressButton("I haven't done this yet");
  expect(screen.getByRole('button', { name: 'Done, start timer' })).toBeOnTheScreen();
});

test('CookingScreen keeps its dishes when the plan is swapped', async () => {
  await renderScreen(PrepScreen, { services: createPrepServices(), profile: PAID_PROFILE });
  await pressButton('Start prep night 1');
  const swappedPlan = buildPlan({ recipeIds: { dinnerA: 'beef-hash' } });
  await act(async () => planWeeksResource.setData([createSamplePlanWeek(swappedPlan)]));
  await pressButton(/^Show all/);
  expect(screen.getAllByText('Spaghetti bolognese')).toHaveLength(2);
  expect(screen.queryByText('Beef hash')).toBeNull();
});

test('CookingScreen stays open when the subscription lapses during the night', async () => {
  await renderCooking(buildProfile({ tier: 'free' }));
  expect(await screen.findByRole('button', { name: 'Done, start timer' })).toBeOnTheScreen();
});

test('CookingScreen opens the labels when the night is finished', async () => {
  const { onNavigate } = await renderCooking();
  await advanceToWaitingState();
  await advanceMinutes(10);
  await pressButton('Done, next step');
  await pressButton('Finish and get labels');
  expect(onNavigate).toHaveBeenCalledWith('PrepLabels', { weekId: PLAN_WEEK_ID, night: 1 });
});

test('CookingScreen names the finished dishes before it ends a night early', async () => {
  await renderCooking();
  await advanceToWaitingState();
  await pressButton('End prep night');
  expect(screen.getByText(/^You get labels for salad\./)).toBeOnTheScreen();
});
