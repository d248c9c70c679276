import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the deployment's settings to app.json. config.ts validates them when the app starts. */
export default function createExpoConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    extra: {
      ...config.extra,
      FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
      FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
      FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
      FUNCTIONS_BASE_URL: process.env.FUNCTIONS_BASE_URL,
      TERMS_URL: process.env.TERMS_URL,
      PRIVACY_URL: process.env.PRIVACY_URL,
    },
  };
}
