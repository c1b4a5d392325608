import { formatMoney, parseMoney } from '../../utils/money';

test.each([
  [800, 'GBP', '£8'],
  [850, 'EUR', '€8.50'],
  [5, 'AUD', '$0.05'],
  [125050, 'GBP', '£1,250.50'],
  [850, null, '8.50'],
])('formatMoney(%i, %s) is %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});

test.each([
  ['8', 800],
  [' £ 8 ', 800],
  ['8.00', 800],
  ['8.', 800],
  ['8.5', 850],
  ['8,50 €', 850],
  ['£8.50p', 850],
  ['.5', 50],
  ['50P', 50],
  ['8 pounds', 800],
  ['GBP 19.99', 1999],
  ['1,250', 125000],
  ['0', 0],
])('parseMoney(%j) is %i', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each(['', '£', '.', 'free', '-8', '8.505', '0,500', '8 50', '8 or 9', '1e3'])(
  'parseMoney(%j) is null',
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

test('parseMoney inverts formatMoney', () => {
  const amounts = Array.from({ length: 2000 }, (_, index) => index ** 2 * 37 + index);

  expect(amounts.map((amount) => parseMoney(formatMoney(amount, 'GBP')))).toEqual(amounts);
});
