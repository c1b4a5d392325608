import { countCharacters } from './text';

/**
 * react-hook-form rules for one entry of api/fieldLimits.json.
 *
 * @param {{minLength: number, maxLength: number}} limits
 * @param {string} [requiredMessage] Omitted for an optional field.
 */
export function createLengthRules({ minLength, maxLength }, requiredMessage) {
  function validateLength(text) {
    if (!text?.trim()) return requiredMessage ?? true;
    // Spaces count towards the minimum, because a password is not trimmed.
    if (Array.from(text).length < minLength) return `Use at least ${minLength} characters.`;
    return countCharacters(text) <= maxLength || `Use at most ${maxLength} characters.`;
  }

  return { validate: validateLength };
}
