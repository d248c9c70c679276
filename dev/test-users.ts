export const TEST_PASSWORD = 'sparegryde-test';

export const TEST_USER_NAMES = ['free', 'pro', 'student', 'family', 'member', 'operator'] as const;
export type TestUserName = (typeof TEST_USER_NAMES)[number];

export function getTestEmail(name: TestUserName): string {
  return `${name}@sparegryde.test`;
}
