function createBriefSettings(overrides) {
  return {
    channel: 'email',
    morningTime: '07:00',
    eveningTime: '19:00',
    familyMorningTime: '07:00',
    familyEveningTime: '19:00',
    isPushAvailable: true,
    hasPushDevice: false,
    isWeatherAvailable: true,
    weatherArea: null,
    ...overrides,
  };
}

/** Handlers that keep the member's brief settings, as the server does. */
export function createBriefSettingsHandlers(overrides) {
  const settings = createBriefSettings(overrides);
  return {
    'GET /brief-settings': () => settings,
    'PATCH /brief-settings': ({ body }) => Object.assign(settings, body),
    'PUT /push-token': () => Object.assign(settings, { hasPushDevice: true }),
    'DELETE /push-token': () => Object.assign(settings, { hasPushDevice: false, channel: 'email' }),
    'PUT /weather/area': ({ body }) => Object.assign(settings, { weatherArea: body }),
    'DELETE /weather/area': () => Object.assign(settings, { weatherArea: null }),
  };
}

export function createBrief(overrides) {
  const line = { text: 'Museum trip', detail: '9am · £8', route: '/items/item-1', actionUrl: null };
  return {
    id: 'brief-1',
    slot: 'morning',
    forDate: '2027-03-02',
    headline: 'Today: Museum trip',
    text: 'Maya has Museum trip at 9am.',
    createdAt: '2027-03-02T07:00:00Z',
    sections: [{ kind: 'day', heading: 'Maya', childColour: 'purple', lines: [line] }],
    itemIds: ['item-1'],
    taskIds: [],
    weather: null,
    isReceived: true,
    ...overrides,
  };
}
