import { expect, test } from 'vitest';
import { parseConfiguration } from './configuration';

const VALID_VALUES = {
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'Sparegryde <no-reply@example.com>',
  FLYER_SOURCES: '{}',
};

test('parseConfiguration parses FLYER_SOURCES as JSON', () => {
  expect(parseConfiguration(VALID_VALUES).FLYER_SOURCES).toEqual({});
});

test('parseConfiguration names every missing setting', () => {
  expect(() => parseConfiguration({ SMTP_URL: '', MAIL_FROM: '', FLYER_SOURCES: '' })).toThrow(
    /SMTP_URL.*MAIL_FROM.*FLYER_SOURCES/,
  );
});

test('parseConfiguration does not print an invalid SMTP_URL', () => {
  expect(() => parseConfiguration({ ...VALID_VALUES, SMTP_URL: 'http://user:secret@x' })).toThrow(
    /^(?!.*secret)/,
  );
});
