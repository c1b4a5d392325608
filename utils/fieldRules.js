/**
 * react-hook-form rules for one entry of api/fieldLimits.json.
 *
 * @param {{minLength: number, maxLength: number}} limits
 * @param {string} [requiredMessage] Omitted for an optional field.
 */
export function createLengthRules({ minLength, maxLength }, requiredMessage) {
  function validateLength(text) {
    if (!text?.trim()) return requiredMessage ?? true;
    // The server counts code points, where String.length counts UTF-16 units.
    if (Array.from(text).length < minLength) return `Use at least ${minLength} characters.`;
    return Array.from(text.trim()).length <= maxLength || `Use at most ${maxLength} characters.`;
  }

  return { validate: validateLength };
}
