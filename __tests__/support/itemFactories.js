import { IRIS, MAYA } from './sampleChildren';

/** The body of GET /items/item-1. */
export function createItem(overrides) {
  return {
    id: 'item-1',
    title: 'Museum trip',
    status: 'scheduled',
    visibility: 'visible',
    date: '2027-03-21',
    endDate: null,
    startTime: '09:15',
    endTime: null,
    deadline: null,
    weekdays: [],
    excludedDates: [],
    location: null,
    costMinor: 800,
    currency: 'GBP',
    actionUrl: null,
    sourceExcerpt: 'We visit the museum.',
    notes: [],
    isOutdoor: false,
    isClosure: false,
    isDateUncertain: false,
    isChildUncertain: false,
    childIds: [MAYA.id],
    groupLabels: [],
    requests: [],
    tasks: [],
    history: [],
    changes: [],
    sources: [
      {
        id: 'source-1',
        kind: 'paste',
        subject: null,
        receivedDate: '2027-03-01',
        sourceExcerpt: 'We visit the museum.',
      },
    ],
    ...overrides,
  };
}

/** The body of GET /sources/source-1/items. */
export function createSourceReview(overrides) {
  return {
    items: [],
    reviewReasons: [],
    pendingChanges: [],
    news: [],
    senderOffer: null,
    ...overrides,
  };
}

export const REVIEW_REASON = {
  id: 'reason-1',
  code: 'unassigned_date',
  message: 'There’s a date here, but we couldn’t tell what it’s for.',
  sourceExcerpt: 'The big dig is on 9 May.',
  draft: { title: 'Big dig', date: '2027-05-09', costMinor: null },
};

/** Handlers that keep item-1 and apply updates to it, in a family with Maya and Iris. */
export function createItemHandlers(overrides) {
  const item = createItem(overrides);
  return {
    'GET /children': [MAYA, IRIS],
    'GET /items/item-1': () => item,
    'PATCH /items/item-1': ({ body }) =>
      Object.assign(item, body, body.childIds && { isChildUncertain: false }),
  };
}
