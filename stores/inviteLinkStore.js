import { create } from 'zustand';

/** The code of an opened invite link, kept while its recipient signs up. */
export const useInviteLinkStore = create(() => ({ code: null }));
