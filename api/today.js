import { createConditionalQuery } from './conditionalGet';

/** @typedef {import('./schema').components['schemas']['Today']} Today */
/** @typedef {import('./schema').components['schemas']['AgendaChild']} AgendaChild */
/** @typedef {import('./schema').components['schemas']['AgendaItem']} AgendaItem */

export const todayQuery = createConditionalQuery(['today'], '/today');

/**
 * Returns `day` without the notice or the weather suggestion that the dismissal names.
 *
 * @param {Today} day
 * @param {import('../stores/dismissalQueueStore').Dismissal} dismissal
 */
export function applyDismissal(day, { noticeId, weatherDate }) {
  if (noticeId) return { ...day, notices: day.notices.filter(({ id }) => id !== noticeId) };
  return day.weather?.date === weatherDate ? { ...day, weather: null } : day;
}
