import { errorResponseSchema, type ApiErrorCode } from '@sparegryde/domain/api/errors';
import { exportUserDocuments } from '@sparegryde/server/models/user-documents';
import { allRoutes } from '@sparegryde/server/routes/all-routes';
import type { AxiosResponse } from 'axios';
import mapValues from 'lodash/mapValues.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Audience, EndpointCase } from '../endpoints/endpoint-case';
import { endpointCases, getEndpointLabel } from '../endpoints/endpoint-cases';
import { createHouseholdFixture } from '../endpoints/household-fixture';
import type { ApiCaller } from '../support/api-caller';
import { startTestBackend, TEST_START_MS } from '../support/test-backend';

type UnauthorizedCaller = 'signedOut' | 'free' | 'lapsed' | 'unrelated' | 'operator';
type CallerName = UnauthorizedCaller | 'member' | 'paid';
type Refusals = Partial<Record<CallerName, ApiErrorCode>>;

const SIGNED_IN: Refusals = { signedOut: 'unauthenticated' };
const PAID: Refusals = {
  ...SIGNED_IN,
  free: 'paid-tier-required',
  lapsed: 'paid-tier-required',
  operator: 'paid-tier-required',
};
const PAID_OWNER: Refusals = { ...PAID, member: 'owner-required' };

/** `paid` is the family's owner, and `unrelated` is a paid user of another household. */
const EXPECTED_REFUSALS: Record<Audience, Refusals> = {
  anyone: {},
  'signed-in': SIGNED_IN,
  owner: { ...SIGNED_IN, member: 'owner-required' },
  paid: PAID,
  'paid-owner': PAID_OWNER,
  'family-owner': { ...PAID_OWNER, unrelated: 'family-tier-required' },
  household: { ...PAID, unrelated: 'membership-required' },
  'named-user': { ...PAID_OWNER, unrelated: 'owner-required' },
  operator: {
    ...SIGNED_IN,
    free: 'operator-required',
    lapsed: 'operator-required',
    unrelated: 'operator-required',
    member: 'operator-required',
    paid: 'operator-required',
  },
};

const REFUSAL_STATUSES = [401, 403, 500];

const backend = await startTestBackend();
await backend.importFlyers();
afterAll(() => backend.stop());

async function createUnauthorizedCallers(): Promise<Record<UnauthorizedCaller, ApiCaller>> {
  const [free, lapsed, unrelated, operator] = await Promise.all([
    backend.createUser(),
    backend.createUser({ tier: 'pro', tierExpiresAt: TEST_START_MS - 1 }),
    backend.createUser({ tier: 'pro' }),
    backend.createUser({ isOperator: true }),
  ]);
  return { signedOut: backend.signedOutCaller, free, lapsed, unrelated, operator };
}

interface CaseResult {
  responses: Record<string, AxiosResponse<unknown>>;
  ownerId: string;
  unauthorizedBodies: string;
  documentsBefore: object;
  documentsAfter: object;
}

/** Sends the owner's request as every caller: first those outside the household, then its members. */
async function callAsEveryone({ endpoint, createInput }: EndpointCase): Promise<CaseResult> {
  const [fixture, unauthorizedCallers] = await Promise.all([
    createHouseholdFixture(backend),
    createUnauthorizedCallers(),
  ]);
  const { owner, member } = fixture;
  const input = await createInput(fixture);

  const documentsBefore = await exportUserDocuments(backend.services.database, owner.userId);
  const responses: CaseResult['responses'] = {};
  for (const [name, caller] of Object.entries(unauthorizedCallers)) {
    responses[name] = await caller.send(endpoint, input);
  }
  const documentsAfter = await exportUserDocuments(backend.services.database, owner.userId);
  const unauthorizedBodies = JSON.stringify(
    Object.values(responses).flatMap(({ status, data }) => (status === 200 ? [data] : [])),
  );

  responses.member = await member.send(endpoint, input);
  responses.paid = await owner.send(endpoint, input);
  return { responses, ownerId: owner.userId, unauthorizedBodies, documentsBefore, documentsAfter };
}

function getRefusal({ status, data }: AxiosResponse<unknown>): ApiErrorCode | undefined {
  return REFUSAL_STATUSES.includes(status) ? errorResponseSchema.parse(data).error.code : undefined;
}

test('the table lists every endpoint exactly once', () => {
  const listLabels = (entries: typeof allRoutes | typeof endpointCases): string[] =>
    entries.map(({ endpoint }) => getEndpointLabel(endpoint)).sort();
  expect(listLabels(endpointCases)).toEqual(listLabels(allRoutes));
});

describe.each(endpointCases.map((entry) => [getEndpointLabel(entry.endpoint), entry] as const))(
  '%s',
  (_label, endpointCase) => {
    let result: CaseResult;
    beforeAll(async () => {
      result = await callAsEveryone(endpointCase);
    });

    test(`refuses exactly the callers outside the audience ${endpointCase.audience}`, () => {
      expect(mapValues(result.responses, getRefusal)).toEqual(
        EXPECTED_REFUSALS[endpointCase.audience],
      );
    });

    test('succeeds for a caller inside the audience', () => {
      expect(Object.values(result.responses).map(({ status }) => status)).toContain(200);
    });

    test('lets no unauthorized caller write the household’s documents', () => {
      expect(result.documentsAfter).toEqual(result.documentsBefore);
    });

    test('sends no unauthorized caller the household’s data', () => {
      expect(result.unauthorizedBodies).not.toContain(result.ownerId);
    });
  },
);
