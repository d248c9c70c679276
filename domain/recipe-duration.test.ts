import { expect, test } from 'vitest';
import { calculateRecipeDurationMin } from './recipe-duration';
import { stepSchema, type Step } from './schemas/recipe';

function createStep(id: string, fields: Partial<Step>): Step {
  return stepSchema.parse({ id, text: { da: id, en: id }, ...fields });
}

const boilStep = createStep('boil', { activeMin: 5, passiveMin: 20 });

test('calculateRecipeDurationMin overlaps independent work with a wait', () => {
  const steps = [boilStep, createStep('chop', { activeMin: 10 })];
  expect(calculateRecipeDurationMin({ steps })).toBe(25);
});

test('calculateRecipeDurationMin starts a step after the wait of its dependency', () => {
  const steps = [boilStep, createStep('mash', { activeMin: 5, dependsOn: ['boil'] })];
  expect(calculateRecipeDurationMin({ steps })).toBe(30);
});

test('calculateRecipeDurationMin rounds 11 minutes up to 15', () => {
  expect(calculateRecipeDurationMin({ steps: [createStep('chop', { activeMin: 11 })] })).toBe(15);
});
