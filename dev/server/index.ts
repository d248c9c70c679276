import path from 'node:path';
import { createFunctions } from '@sparegryde/server/create-functions';
import { REGION } from '@sparegryde/server/region';
import { onRequest } from 'firebase-functions/https';
import once from 'lodash/once.js';
import { createDevControlApp } from './create-dev-control-app';
import { createDevServices } from './create-dev-services';
import { createFileStateStore, STATE_FILE_NAME } from './dev-state';

// The emulator runs a function in its source directory, which lies inside the data directory.
const stateStore = createFileStateStore(path.resolve('..', STATE_FILE_NAME));
const functions = createFunctions(once(() => createDevServices({ stateStore })));

export const {
  handleApiRequest,
  generatePlan,
  cheapestWeek,
  swapDish,
  joinHousehold,
  issueToken,
  importFlyers,
  processUserPage,
} = functions;

export const devControl = onRequest({ region: REGION }, createDevControlApp(stateStore, functions));
