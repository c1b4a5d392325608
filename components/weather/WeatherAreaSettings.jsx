import { deleteWeatherArea, setWeatherArea } from '../../api/weather';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServices } from '../../hooks/useServices';
import { SettingsGroup, SettingsRow, Spinner } from '../ui';

const DENIED_MESSAGE = 'Allow location for Gatepost in your phone’s settings, then try again.';
const FAILED_MESSAGE = 'Couldn’t find where you are. Check that location is on, then try again.';

/** "51.5° N, 0.1° W" */
function formatArea({ latitude, longitude }) {
  const latitudeText = `${Math.abs(latitude).toFixed(1)}° ${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(longitude).toFixed(1)}° ${longitude < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}

/** @param {{area: import('../../api/weather').WeatherArea | null}} props */
export function WeatherAreaSettings({ area }) {
  const { locateWeatherArea } = useServices();

  async function saveCurrentArea() {
    const currentArea = await locateWeatherArea().catch((cause) => {
      throw new Error(FAILED_MESSAGE, { cause });
    });
    if (!currentArea) throw new Error(DENIED_MESSAGE);
    await setWeatherArea(currentArea);
  }

  const update = useApiMutation(saveCurrentArea, { successMessage: 'Weather area saved' });
  const removal = useApiMutation(deleteWeatherArea, { successMessage: 'Weather area removed' });

  return (
    <SettingsGroup title="Weather for outdoor days">
      <SettingsRow
        icon="my-location"
        tone="info"
        title={area ? 'Update to my location' : 'Use my location'}
        subtitle={
          area
            ? `Your family’s area is around ${formatArea(area)}`
            : 'Get a suggestion when rain, heat or frost is likely. Only a rough area, about 10 km across, is kept.'
        }
        trailing={update.isPending ? <Spinner aria-label="Finding your area" /> : undefined}
        disabled={update.isPending}
        onPress={update.mutate}
      />
      {area && (
        <SettingsRow
          icon="location-off"
          tone="neutral"
          title="Remove area"
          subtitle="Stops suggestions for the whole family"
          disabled={removal.isPending}
          onPress={removal.mutate}
        />
      )}
    </SettingsGroup>
  );
}
