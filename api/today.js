import { createConditionalQueryFn } from './conditionalGet';

/** @typedef {import('./schema').components['schemas']['Today']} Today */
/** @typedef {import('./schema').components['schemas']['AgendaChild']} AgendaChild */
/** @typedef {import('./schema').components['schemas']['AgendaItem']} AgendaItem */
/** @typedef {import('./schema').components['schemas']['Occurrence']} Occurrence */

export const todayQuery = { queryKey: ['today'], queryFn: createConditionalQueryFn('/today') };
