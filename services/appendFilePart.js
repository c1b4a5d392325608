/** @typedef {{uri: string, name: string, type: string, size?: number}} LocalFile */

/**
 * Appends `file` to `formData`. React Native streams the part from its URI.
 *
 * @param {FormData} formData
 * @param {string} fieldName
 * @param {LocalFile} file
 */
export async function appendFilePart(formData, fieldName, { uri, name, type }) {
  formData.append(fieldName, { uri, name, type });
}
