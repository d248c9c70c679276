import type { HttpFunctionName } from '@sparegryde/domain/api/endpoint';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import { createBackgroundFunctions, type BackgroundFunctions } from './create-background-functions';
import { createHttpApp } from './create-http-app';
import { REGION } from './region';
import { allRoutes } from './routes/all-routes';
import type { Services } from './services/services';

export type Functions = Record<HttpFunctionName, HttpsFunction> & BackgroundFunctions;

/** An operator's import of 50,000 rows runs in this function too. */
const API_OPTIONS: HttpsOptions = { memory: '1GiB', timeoutSeconds: 120 };

/** Planning is CPU-bound, so an instance takes few requests at a time. */
const PLANNER_OPTIONS: HttpsOptions = { concurrency: 8 };

/**
 * @param getServices Called on each request, because configuration is unreadable during deployment.
 * @param secrets The Secret Manager secrets that `getServices` reads.
 */
export function createFunctions(
  getServices: () => Services,
  secrets: HttpsOptions['secrets'] = [],
): Functions {
  const sharedOptions = { region: REGION, memory: '512MiB', secrets } as const;
  const createHttpFunction = (name: HttpFunctionName, options?: HttpsOptions): HttpsFunction => {
    const routes = allRoutes.filter(({ endpoint }) => endpoint.functionName === name);
    return onRequest({ ...sharedOptions, ...options }, createHttpApp(routes, getServices));
  };

  return {
    handleApiRequest: createHttpFunction('handleApiRequest', API_OPTIONS),
    generatePlan: createHttpFunction('generatePlan', PLANNER_OPTIONS),
    cheapestWeek: createHttpFunction('cheapestWeek', PLANNER_OPTIONS),
    swapDish: createHttpFunction('swapDish', PLANNER_OPTIONS),
    joinHousehold: createHttpFunction('joinHousehold'),
    issueToken: createHttpFunction('issueToken'),
    ...createBackgroundFunctions(getServices, sharedOptions),
  };
}
