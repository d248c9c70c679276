import { storeIdSchema } from '@sparegryde/domain/schemas/store';
import type { Functions } from '@sparegryde/server/create-functions';
import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';
import type { DevStateStore } from './dev-state';

const clockRequestSchema = z.object({ offsetMs: z.int() });
const importRequestSchema = z.object({ failingStoreIds: z.array(storeIdSchema).default([]) });

/** The dev menu's backend. It has no access check, and is never deployed. */
export function createDevControlApp(stateStore: DevStateStore, functions: Functions): Express {
  const app = express();
  app.use(cors());

  app.get('/clock', (_request, response) => {
    response.json({ offsetMs: stateStore.read().clockOffsetMs });
  });

  app.put('/clock', (request, response) => {
    const { offsetMs } = clockRequestSchema.parse(request.body);
    stateStore.update({ clockOffsetMs: offsetMs });
    response.json({ offsetMs });
  });

  app.get('/mail', (_request, response) => {
    response.json({ messages: stateStore.read().mailMessages });
  });

  // The emulator loads scheduled functions but never triggers them.
  app.post('/import', async (request, response) => {
    stateStore.update(importRequestSchema.parse(request.body ?? {}));
    await functions.importFlyers.run({ scheduleTime: new Date().toISOString() });
    response.json({});
  });

  return app;
}
