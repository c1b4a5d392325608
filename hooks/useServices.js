import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('../services').Services} The services that the entry point passed in. */
export function useServices() {
  return use(ServicesContext);
}
