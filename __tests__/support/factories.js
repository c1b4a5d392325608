export function createFamily(overrides) {
  return {
    id: 'family-1',
    name: 'The Patels',
    timeZone: 'Europe/London',
    morningTime: '07:00',
    eveningTime: '19:00',
    forwardAddress: 'k3v9x2m7qa@in.gatepost.test',
    ownerId: 'user-1',
    ...overrides,
  };
}

export function createAccount(overrides) {
  return {
    user: { id: 'user-1', email: 'priya@example.com', displayName: 'Priya' },
    role: 'owner',
    family: createFamily(),
    ...overrides,
  };
}

export function createChild(overrides) {
  return {
    id: 'child-1',
    name: 'Maya',
    yearGroup: 'Year 4',
    school: null,
    colour: 'purple',
    classNames: [],
    ...overrides,
  };
}
