import { createContext, useContext } from 'react';

/** @typedef {import('./types').Services} Services */

export const ServicesContext = createContext(null);

/** @returns {Services} The device services that the entry point passed to `App`. */
export function useServices() {
  return useContext(ServicesContext);
}
