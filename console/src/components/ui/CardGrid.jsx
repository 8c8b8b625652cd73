/** Lays out cards in as many equal columns of at least `minWidth` pixels as fit. */
export function CardGrid({ minWidth, children }) {
  const gridTemplateColumns = `repeat(auto-fit, minmax(min(${minWidth}px, 100%), 1fr))`;
  return <div style={{ display: 'grid', gap: 16, gridTemplateColumns }}>{children}</div>;
}
