import { showToast } from '../stores/toastStore';

/** Browser stand-ins for the system share sheet. */
export const previewShareServices = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('Copied. A phone opens its share sheet here.', 'info');
  },

  async shareDownload({ url, headers, name }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download failed: status=${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = name;
    link.click();
  },
};
