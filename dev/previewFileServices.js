/** Browser stand-ins for the services that use the phone's file system. */
export const previewFileServices = {
  async appendFilePart(formData, fieldName, { uri, name }) {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), name);
  },

  // The browser holds picked files in memory only.
  async clearCachedFiles() {},
};
