export interface AuthUser {
  id: string;
  email: string | null;
}

/** Every asynchronous method rejects with an `AppError`. */
export interface AuthService {
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signInWithCustomToken(token: string): Promise<void>;
  signOut(): Promise<void>;
  getCurrentUser(): AuthUser | null;
  getIdToken(): Promise<string>;
  /** Calls `listener` once the stored sign-in is known, then on every change. */
  subscribeToUser(listener: (user: AuthUser | null) => void): () => void;
}
