/** Sets the clock that the app reads to `instant`. It then runs at normal speed. */
export function setDeviceTime(instant) {
  const offset = Date.parse(instant) - performance.now();
  jest.spyOn(Date, 'now').mockImplementation(() => Math.round(performance.now() + offset));
}
