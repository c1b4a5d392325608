export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.05)' },
  raised: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)' },
  dialog: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.14)' },
};
