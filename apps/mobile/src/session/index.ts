export { useEndSession, useIsSignedIn, useOnSessionEnd } from './session-hooks';
export {
  acknowledgeNewSession,
  endSession,
  getSessionToken,
  restoreSession,
  startSession,
  useSession,
} from './session-store';
