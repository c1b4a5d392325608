import { apiClient } from './client';
import { updateCachedToday } from './today';

/** @typedef {import('./schema').components['schemas']['WeatherArea']} WeatherArea */
/** @typedef {import('./schema').components['schemas']['WeatherNote']} WeatherNote */

/** @param {WeatherArea} area */
export async function setWeatherArea(area) {
  await apiClient.put('/weather/area', area);
}

export async function deleteWeatherArea() {
  await apiClient.delete('/weather/area');
}

export async function dismissWeatherNote(date) {
  await apiClient.post('/weather/dismissals', { date });
  updateCachedToday(() => ({ weather: null }));
}
