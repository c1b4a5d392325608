export const radii = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 };
