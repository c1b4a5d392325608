import { create } from 'zustand';

/** Written only by api/session.js and api/membership.js. */
export const useSessionStore = create(() => ({
  /** @type {'restoring' | 'signedOut' | 'signedIn'} */
  status: 'restoring',
  /** True from the loss of family membership until the account has a family again. */
  hasLostFamily: false,
}));
