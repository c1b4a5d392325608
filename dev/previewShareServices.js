import { showToast } from '../stores/toastStore';
import { previewFileServices } from './previewFileServices';

/** Browser stand-ins for the system share sheet. */
export const previewShareServices = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('Copied. A phone opens its share sheet here.', 'info');
  },

  async shareDownload({ url, headers, name, mimeType }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download failed: status=${response.status}`);
    const content = new Uint8Array(await response.arrayBuffer());
    await previewFileServices.shareFile({ name, content, mimeType });
  },
};
