import { screen } from '@testing-library/react-native';

import { createErrorResponse, findHeading, pressButton, renderApp } from '../support';
import { createToday } from '../support/todayFactories';

const WEATHER = { date: '2027-03-01', summary: 'You may want to pack a raincoat.' };
const NOTICES = [
  {
    id: 'notice-1',
    title: 'A new school year',
    body: 'Move your children up a year.',
    actionLabel: 'Update year groups',
    actionRoute: '/children',
  },
  { id: 'notice-2', title: 'Maintenance', body: 'Tonight.', actionLabel: null, actionRoute: null },
];

function renderToday(handlers) {
  const today = createToday({ weather: WEATHER, notices: NOTICES });
  return renderApp('/', { handlers: { 'GET /today': today, ...handlers } });
}

test('the weather card is labelled and attributed', async () => {
  await renderToday();

  expect(await findHeading('Suggestion')).toBeVisible();
  expect(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible();
});

test('the weather card returns if closing it fails', async () => {
  await renderToday({ 'POST /weather/dismissals': createErrorResponse(503, 'down', 'Try later.') });

  await pressButton('Close suggestion');

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
  expect(await screen.findByText(WEATHER.summary)).toBeVisible();
});

test('dismissing a notice shows the next before the server answers', async () => {
  await renderToday({ 'PUT /notices/notice-1/dismissal': new Promise(() => {}) });

  await pressButton('Dismiss notice');

  expect(screen.getByText('Maintenance')).toBeVisible();
  expect(screen.queryByText('A new school year')).toBeNull();
});

test('the action of a notice opens its route', async () => {
  await renderToday();

  await pressButton('Update year groups');

  expect(await findHeading('Children')).toBeVisible();
});
