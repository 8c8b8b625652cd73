/** Clamps `progress` to 0–1. The NaN of a 0 / 0 ratio counts as 0. */
export function clampProgress(progress) {
  return Math.min(Math.max(progress || 0, 0), 1);
}

export function getProgressProps(progress, label) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
