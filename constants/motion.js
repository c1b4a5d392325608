/** Milliseconds. Reanimated skips its animations when the system asks for reduced motion. */
export const durations = { short: 150, medium: 200, skeletonCycle: 1350 };

export const PRESSED_OPACITY = 0.7;
export const PRESSED_SCALE = 0.975;
