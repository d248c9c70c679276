import { parseConfig } from './config';

test('parseConfig names every missing or invalid variable', () => {
  const extra = {
    FIREBASE_API_KEY: 'key',
    FIREBASE_APP_ID: 'app',
    FUNCTIONS_BASE_URL: 'not a url',
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
  };

  expect(() => parseConfig(extra)).toThrow(/: FIREBASE_PROJECT_ID, FUNCTIONS_BASE_URL$/);
});
