export { CHILD_COLOURS, darkTheme, lightTheme } from './colors';
export { durations, PRESSED_OPACITY, PRESSED_SCALE } from './motion';
export { radii } from './radii';
export { shadows } from './shadows';
export { MIN_TARGET_SIZE, spacing } from './spacing';
export { fontFamilies, MAX_FONT_SCALE, textVariants } from './typography';
