export const SOURCE_KINDS = {
  email: { label: 'Email', icon: 'mail-outline' },
  paste: { label: 'Pasted text', icon: 'notes' },
  photo: { label: 'Photo', icon: 'photo-camera' },
  pdf: { label: 'PDF', icon: 'picture-as-pdf' },
};

/** The props of each status's Badge. */
export const STATUS_BADGES = {
  processing: { label: 'Processing', tone: 'info', icon: 'hourglass-top' },
  done: { label: 'Done', tone: 'success', icon: 'check' },
  needs_review: { label: 'Needs review', tone: 'warning', icon: 'help-outline' },
  failed: { label: 'Failed', tone: 'error', icon: 'error-outline' },
};

/**
 * The sender of a mail, or the parent who added any other source.
 *
 * @param {import('../../api/sources').SourceSummary} source
 */
export function describeOrigin({ kind, fromName, fromAddress, addedByName }) {
  if (addedByName) return `Added by ${addedByName}`;
  return fromName || fromAddress || SOURCE_KINDS[kind].label;
}
