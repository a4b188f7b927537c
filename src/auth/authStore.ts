import { create } from 'zustand';

interface AuthState {
  /** True until the keychain has been read. */
  isRestoring: boolean;
  token: string | null;
  /** The server refused the last token, because it expired or was revoked. */
  hasSessionEnded: boolean;
}

export const useAuthStore = create<AuthState>(() => ({
  isRestoring: true,
  token: null,
  hasSessionEnded: false,
}));

export function useIsSignedIn(): boolean {
  return useAuthStore(state => state.token !== null);
}
