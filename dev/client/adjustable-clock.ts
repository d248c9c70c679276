import { createDeviceStore } from '@sparegryde/client/stores/device-store';
import type { Clock } from '@sparegryde/domain/clock';
import axios from 'axios';
import { z } from 'zod';
import { FUNCTIONS_BASE_URL } from './emulator-urls';

const CLOCK_URL = `${FUNCTIONS_BASE_URL}/devControl/clock`;
const REQUEST_OPTIONS = { timeout: 10_000 };

const clockOffsetSchema = z.object({ offsetMs: z.number() });

export const useClockOffsetStore = createDeviceStore({
  name: 'dev-clock',
  schemaVersion: 1,
  schema: clockOffsetSchema,
  initialState: { offsetMs: 0 },
});

export const adjustableClock: Clock = {
  now: () => Date.now() + useClockOffsetStore.getState().offsetMs,
};

async function fetchClockOffset(): Promise<void> {
  try {
    const response = await axios.get(CLOCK_URL, REQUEST_OPTIONS);
    useClockOffsetStore.setState(clockOffsetSchema.parse(response.data));
  } catch (error) {
    console.info(`GET ${CLOCK_URL} failed; the stored offsetMs stays in use: ${error}`);
  }
}

/** Fetches the server's offset once the stored one is loaded, without delaying the app's start. */
export function synchronizeClockOffset(): void {
  useClockOffsetStore.persist.onFinishHydration(() => void fetchClockOffset());
}

/** Moves the clock of both the server and the app. */
export async function setClockOffset(offsetMs: number): Promise<void> {
  await axios.put(CLOCK_URL, { offsetMs }, REQUEST_OPTIONS);
  useClockOffsetStore.setState({ offsetMs });
}
