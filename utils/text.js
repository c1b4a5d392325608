/** "Maya", "Maya and Leo" or "Maya, Leo and Iris". */
export function formatList(words) {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');
}

/** Joins the parts of a summary line that have a value. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "1 item" or "1,250 items". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Counts as the server does: code points, after trimming. String.length counts UTF-16 units. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}

/** "20,000" */
export function formatNumber(number) {
  return number.toLocaleString('en-GB');
}
