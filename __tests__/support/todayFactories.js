import { LEO, MAYA } from './sampleChildren';

const TODAY = '2027-03-01';
const HOUR_MS = 60 * 60 * 1000;

export function createListedTask(overrides) {
  return {
    id: 'task-1',
    itemId: 'item-1',
    itemTitle: 'Museum trip',
    itemDate: '2027-03-12',
    type: 'form',
    title: 'Return consent form',
    childIds: [MAYA.id],
    isChildUncertain: false,
    amountMinor: null,
    currency: null,
    actionUrl: null,
    dueDate: TODAY,
    done: false,
    doneBy: null,
    doneByName: null,
    doneAt: null,
    ...overrides,
  };
}

export function createAgendaItem(overrides) {
  return {
    id: 'item-1',
    title: 'Museum trip',
    status: 'scheduled',
    date: TODAY,
    endDate: null,
    startTime: null,
    endTime: null,
    deadline: null,
    weekdays: [],
    location: null,
    costMinor: null,
    currency: null,
    isClosure: false,
    isChildUncertain: false,
    isDateUncertain: false,
    childIds: [MAYA.id],
    changes: [],
    ...overrides,
  };
}

/** The body of GET /tasks. Its day ends an hour from now, whatever the device's date. */
export function createTaskList(tasks = []) {
  const dayEndsAt = new Date(Date.now() + HOUR_MS).toISOString();
  return { date: TODAY, dayEndsAt, children: [MAYA, LEO], tasks };
}

/** The body of GET /today. */
export function createToday(overrides) {
  return {
    ...createTaskList(),
    summary: 'Nothing needs you today.',
    items: [],
    toCheck: [],
    changed: [],
    comingUp: [],
    news: [],
    unresolvedSourceCount: 0,
    hasSources: true,
    weather: null,
    notices: [],
    ...overrides,
  };
}
