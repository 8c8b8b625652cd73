/**
 * @typedef {object} Shape One SVG element, drawn in `currentColor`, with React attribute names.
 * @property {'path' | 'rect' | 'line' | 'text'} element
 * @property {Record<string, string | number>} attributes
 * @property {string} [text]
 */

/** The size, in thousandths of an em, of characters outside MathJax's fonts, such as Chinese. */
export const systemFontSize = 900;

const ruleWidth = 60;
const ruleDashLength = 140;
const geometryAttributes = {
  path: ['d'],
  rect: ['x', 'y', 'width', 'height'],
  line: ['x1', 'y1', 'x2', 'y2'],
  text: [],
};

/** MathJax strokes table rules and frames from a stylesheet, which a standalone SVG lacks. */
function getPaint({ kind, attributes }) {
  const isStroked = kind === 'line' || attributes.fill === 'none' || 'data-frame' in attributes;
  if (!isStroked) return { fill: 'currentColor' };
  const stroke = { fill: 'none', stroke: 'currentColor', strokeWidth: ruleWidth };
  const isDashed = /dashed|dotted/.test(attributes.class ?? '');
  return isDashed ? { ...stroke, strokeDasharray: `${ruleDashLength}` } : stroke;
}

function createShape({ node, transforms }) {
  const geometry = Object.entries(node.attributes).filter(([name]) =>
    geometryAttributes[node.kind].includes(name),
  );
  const attributes = {
    ...Object.fromEntries(geometry),
    ...getPaint(node),
    transform: transforms.join(' '),
  };
  if (node.kind !== 'text') return { element: node.kind, attributes };
  const text = node.children.map((child) => child.value).join('');
  return { element: 'text', attributes: { ...attributes, fontSize: systemFontSize }, text };
}

function parseNumbers(text) {
  return (text.match(/-?[\d.]+/g) ?? []).map(Number);
}

/** Maps the coordinates of a MathJax glyph, whose commands are all absolute. */
function mapPathCoordinates(pathData, mapX, mapY) {
  return pathData.replace(/([A-Z])([^A-Z]*)/g, (_, command, operands) => {
    const coordinates = parseNumbers(operands).map((value, index) =>
      command === 'V' || (command !== 'H' && index % 2 === 1) ? mapY(value) : mapX(value),
    );
    return command + coordinates.map(Math.round).join(' ');
  });
}

/**
 * MathJax draws the middle of a tall bracket, overline or arrow as a stretched glyph that a nested
 * `<svg>` positions and clips. Native react-native-svg ignores that element's x and y, so this
 * moves the glyph's own coordinates instead. The glyph is a straight bar, so clamping clips it.
 */
function convertStretchedGlyphToPath({ attributes, children: [glyph] }) {
  const [left, top, width, height] = parseNumbers(attributes.viewBox);
  const [scaleX, scaleY] = parseNumbers(glyph.attributes.transform);
  const clamp = (value, max) => Math.min(Math.max(value, 0), max);
  const d = mapPathCoordinates(
    glyph.attributes.d,
    (x) => Number(attributes.x) + clamp(x * scaleX - left, width),
    (y) => Number(attributes.y) + clamp(y * scaleY - top, height),
  );
  return { kind: 'path', attributes: { d } };
}

/** Lists `{node, transforms}` for each element that draws, with the outermost transform first. */
function collectLeaves(node, parentTransforms) {
  if (node.kind === 'svg') {
    return [{ node: convertStretchedGlyphToPath(node), transforms: parentTransforms }];
  }
  const transforms = [...parentTransforms, node.attributes?.transform].filter(Boolean);
  if (node.kind === 'path' && !node.attributes.d) return [];
  if (node.kind in geometryAttributes) return [{ node, transforms }];
  return (node.children ?? []).flatMap((child) => collectLeaves(child, transforms));
}

const isGlyph = ({ node }) => node.kind === 'path' && 'data-c' in node.attributes;

/** Returns a glyph's path data with its `transforms` applied. MathJax only translates and scales it. */
function transformGlyph({ node, transforms }) {
  let [offsetX, offsetY, scaleX, scaleY] = [0, 0, 1, 1];
  for (const transform of transforms.join(' ').match(/\w+\([^)]*\)/g)) {
    const [x, y] = parseNumbers(transform);
    if (transform.startsWith('translate')) {
      offsetX += scaleX * x;
      offsetY += scaleY * (y ?? 0);
    } else {
      scaleX *= x;
      scaleY *= y ?? x;
    }
  }
  return mapPathCoordinates(
    node.attributes.d,
    (x) => offsetX + scaleX * x,
    (y) => offsetY + scaleY * y,
  );
}

/**
 * Reduces MathJax's SVG tree to a list of shapes with no nesting. All glyphs share one path,
 * because each shape is a native view on a phone. Only geometry is copied, so links, styles and
 * ids that a formula asks for never reach the page.
 * @returns {Shape[]}
 */
export function flattenSvg(svg) {
  const leaves = svg.children.flatMap((child) => collectLeaves(child, []));
  const d = leaves.filter(isGlyph).map(transformGlyph).join('');
  const otherShapes = leaves.filter((leaf) => !isGlyph(leaf)).map(createShape);
  if (d === '') return otherShapes;
  return [{ element: 'path', attributes: { d, fill: 'currentColor' } }, ...otherShapes];
}
