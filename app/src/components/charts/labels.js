/** SVG text does not follow the user's text size setting: multiply by `useFontScale()`. */
export const labelFontSize = 11;

/**
 * Whether the column at `index` has a label. Where `labelWidth` exceeds `columnWidth`, labels are
 * spaced out, and the column at `anchorIndex` keeps its own.
 */
export function hasLabel(index, { anchorIndex, labelWidth, columnWidth }) {
  return (index - anchorIndex) % Math.ceil(labelWidth / columnWidth) === 0;
}
