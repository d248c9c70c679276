import { getProfileEndpoint } from '@sparegryde/domain/api/profile';
import { getPrepSessionsEndpoint, savePrepSessionEndpoint } from '@sparegryde/domain/api/prep';
import { MINUTE_MS } from '@sparegryde/domain/clock';
import type { PrepSession } from '@sparegryde/domain/schemas/prep-session';
import { createTestDish, createTestSession } from '@sparegryde/domain/testing/prep-builders';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { act } from '@testing-library/react-native';
import type { Notifier } from '../services/notifier/notifier';
import { dispatchSessionAction } from '../stores/prep-session-store';
import { TEST_NOW_MS, type FakeServices } from './fake-services';
import { buildPlan, createPlanServices, PLAN_WEEK_ID } from './plan-fixtures';
import { buildProfile } from './profile-builder';

export const PAID_PROFILE = buildProfile({ tier: 'pro' });

/** Runs each test of the calling file on Jest's fake timers, from `TEST_NOW_MS`. */
export function installFakeClock(): void {
  beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));
  afterEach(() => jest.useRealTimers());
}

export async function advanceMinutes(minuteCount: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(minuteCount * MINUTE_MS));
}

/** Returns the services of a paid user with the sample plan, whose clock is Jest's. */
export function createPrepServices(notifierOverrides: Partial<Notifier> = {}): FakeServices {
  const services = createPlanServices([createSamplePlanWeek(buildPlan())]);
  services.api.setHandler(getProfileEndpoint, () => PAID_PROFILE);
  services.api.setHandler(getPrepSessionsEndpoint, () => ({ sessions: [], memberLabels: [] }));
  services.api.setHandler(savePrepSessionEndpoint, ({ session }) => ({ session }));
  const notifier = { ...services.notifier, ...notifierOverrides };
  return { ...services, notifier, clock: { now: () => Date.now() } };
}

/** Starts a night of three steps: boil (10-minute timer), chop, and drain, which waits for boil. */
export function startPastaNight(): PrepSession {
  const pasta = createTestDish(
    'pasta',
    [
      { id: 'boil', equipment: 'pot', passiveMin: 10, ingredientIds: ['carrot'] },
      { id: 'drain', dependsOn: ['boil'] },
    ],
    { portions: 6 },
  );
  const salad = createTestDish('salad', [{ id: 'chop' }]);
  const session = createTestSession([pasta, salad], { weekId: PLAN_WEEK_ID });
  return dispatchSessionAction(session, { type: 'start' }, TEST_NOW_MS);
}
