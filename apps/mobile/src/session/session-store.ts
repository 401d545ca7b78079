import { create } from 'zustand';

import type { TokenStore } from '~/services';

interface Session {
  token: string | null;
  /** True from sign-in until Home has decided where to take the user. */
  isNewSession: boolean;
}

export type SessionCleanUp = () => void | Promise<unknown>;

export const useSession = create<Session>()(() => ({ token: null, isNewSession: false }));

const cleanUps = new Set<SessionCleanUp>();

export function addSessionCleanUp(cleanUp: SessionCleanUp): () => void {
  cleanUps.add(cleanUp);
  return () => cleanUps.delete(cleanUp);
}

export function getSessionToken(): string | null {
  return useSession.getState().token;
}

export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  // A token cannot be decrypted after the device is restored from a backup.
  const token = await tokenStore.getToken().catch(() => null);
  useSession.setState({ token, isNewSession: false });
}

export async function startSession(tokenStore: TokenStore, token: string): Promise<void> {
  await tokenStore.setToken(token);
  useSession.setState({ token, isNewSession: true });
}

export function acknowledgeNewSession(): void {
  useSession.setState({ isNewSession: false });
}

/** Removes the account from the device. One failing clean-up does not stop the others. */
export async function endSession(tokenStore: TokenStore): Promise<void> {
  const tasks = [() => tokenStore.clearToken(), ...cleanUps];
  useSession.setState({ token: null, isNewSession: false });
  await Promise.allSettled(tasks.map(async (runTask) => runTask()));
}
