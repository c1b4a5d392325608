import { dismissWeatherNote } from '../../api/weather';
import { useDismissal } from '../../hooks/useDismissal';
import { WeatherSuggestion } from './WeatherSuggestion';

/**
 * Today's suggestion. Closing it hides it from this member for that date.
 *
 * @param {{weather: import('../../api/weather').WeatherNote | null}} props
 */
export function WeatherCard({ weather }) {
  const { dismissedKeys, dismissKey } = useDismissal(dismissWeatherNote);
  if (!weather || dismissedKeys.includes(weather.date)) return null;
  return <WeatherSuggestion summary={weather.summary} onClose={() => dismissKey(weather.date)} />;
}
