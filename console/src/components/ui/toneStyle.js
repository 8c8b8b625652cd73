/** Returns the tint and text colour of a tone in `toneNames` as an inline style. */
export function getToneStyle(tone) {
  return { background: `var(--${tone}Soft)`, color: `var(--${tone}Text)` };
}
