const MINOR_UNITS_PER_MAJOR = 100;
const CURRENCY_SYMBOLS = { GBP: '£', EUR: '€', USD: '$', AUD: '$', CAD: '$', NZD: '$' };

const CURRENCY_PATTERN =
  /^([£$€]|gbp|eur|usd|aud|cad|nzd)|([£$€]|gbp|eur|usd|aud|cad|nzd|pounds?|euros?|dollars?)$/g;
const MINOR_AMOUNT_PATTERN = /^(\d+)\s*[pc]$/;
const MAJOR_AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.|[.,](\d{1,2})p?)?$/;

/** "£" for "GBP"; the code itself for a currency with no known symbol; "" for null. */
export function getCurrencySymbol(currency) {
  return CURRENCY_SYMBOLS[currency] ?? currency ?? '';
}

/** "£8" or "£1,250.50". Without `currency`, the bare amount, as a form field holds it. */
export function formatMoney(amountMinor, currency) {
  const fractionDigits = amountMinor % MINOR_UNITS_PER_MAJOR === 0 ? 0 : 2;
  const amount = (amountMinor / MINOR_UNITS_PER_MAJOR).toLocaleString('en-GB', {
    minimumFractionDigits: fractionDigits,
  });
  return `${getCurrencySymbol(currency)}${amount}`;
}

/**
 * Parses a typed amount such as "8", "£8.50", "8,50" or "50p".
 *
 * @param {string} text
 * @returns {number | null} Minor units, or null if `text` is blank or not one unambiguous amount.
 */
export function parseMoney(text) {
  const amount = text.trim().toLowerCase().replace(CURRENCY_PATTERN, '').trim();
  if (!/\d/.test(amount)) return null;

  const minorMatch = amount.match(MINOR_AMOUNT_PATTERN);
  if (minorMatch) return Number(minorMatch[1]);

  const majorMatch = amount.match(MAJOR_AMOUNT_PATTERN);
  if (!majorMatch) return null;
  const [, major, fraction = ''] = majorMatch;
  return (
    Number(major.replaceAll(',', '')) * MINOR_UNITS_PER_MAJOR + Number(fraction.padEnd(2, '0'))
  );
}

/** A react-hook-form `validate` rule for an optional amount. */
export function validateMoney(text) {
  return !text?.trim() || parseMoney(text) !== null || 'Enter an amount such as 8 or 8.50';
}
