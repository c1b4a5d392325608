import * as Location from 'expo-location';

function roundCoordinate(degrees) {
  return Math.round(degrees * 10) / 10;
}

/**
 * The phone's position, rounded to 0.1 degree so that no precise position leaves the device.
 *
 * @returns {Promise<import('../api/weather').WeatherArea | null>} Null if permission is denied.
 */
export async function locateWeatherArea() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  return {
    latitude: roundCoordinate(coords.latitude),
    longitude: roundCoordinate(coords.longitude),
  };
}
