export { beginSession, endSession, resumeSession, startSession, updateAccount } from './lifecycle';
export { useSession, type Ending, type StartFailure } from './state';
