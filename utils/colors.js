/** Returns the "#RRGGBB" `color` with an alpha channel; `opacity` is between 0 and 1. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
