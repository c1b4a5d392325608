import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['WeatherArea']} WeatherArea */

/** @param {WeatherArea} area */
export async function setWeatherArea(area) {
  await apiClient.put('/weather/area', area);
}

export async function deleteWeatherArea() {
  await apiClient.delete('/weather/area');
}

export async function dismissWeatherNote(date) {
  await apiClient.post('/weather/dismissals', { date });
}
