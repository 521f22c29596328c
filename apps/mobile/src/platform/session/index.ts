export {
  beginSession,
  endSession,
  refreshAccount,
  resumeSession,
  startSession,
  updateAccount,
} from './lifecycle';
export { useSession, type ActiveSession, type Ending, type Session, type StartFailure } from './state';
