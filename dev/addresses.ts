/** Ids that start with `demo-` never reach a real Firebase project. */
export const PROJECT_ID = 'demo-sparegryde';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  tasks: 9499,
  smtp: 2525,
  flyers: 5055,
  expo: 8081,
} as const;

export function getAuthEmulatorUrl(host: string): string {
  return `http://${host}:${PORTS.auth}`;
}

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/europe-west1`;
}
