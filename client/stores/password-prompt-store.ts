import { createTransientUserStore } from './user-store';

export type PasswordPromptReason = 'requested' | 'forgotten' | 'revoked';

/** Why the user is asked for a new password, or null. It outlasts the screens of the sign-in. */
export const usePasswordPromptStore = createTransientUserStore<{
  reason: PasswordPromptReason | null;
}>({ reason: null });

export function setPasswordPrompt(reason: PasswordPromptReason | null): void {
  usePasswordPromptStore.setState({ reason });
}
