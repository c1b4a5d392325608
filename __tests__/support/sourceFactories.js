export function createSource(overrides) {
  return {
    id: 'source-1',
    kind: 'paste',
    status: 'done',
    error: null,
    title: 'Museum trip',
    subject: null,
    fromName: null,
    fromAddress: null,
    addedBy: 'user-1',
    addedByName: 'Priya',
    receivedAt: '2020-03-02T09:00:00+00:00',
    receivedDate: '2020-03-02',
    receivedTime: '09:00',
    itemCount: 1,
    rawText: 'Year 4 trip on Friday',
    originals: [],
    attachments: [],
    previews: [],
    ...overrides,
  };
}
