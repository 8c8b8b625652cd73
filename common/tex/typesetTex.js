import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { HTMLHandler } from 'mathjax-full/js/handlers/html/HTMLHandler.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import 'mathjax-full/js/input/tex/gensymb/GensymbConfiguration.js';
import 'mathjax-full/js/input/tex/newcommand/NewcommandConfiguration.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

import { describeMath } from './describeMath.js';
import { systemFontSize, flattenSvg } from './flattenSvg.js';

/**
 * @typedef {object} TypesetFormula Lengths are in em.
 * @property {number} width
 * @property {number} ascent Height above the baseline.
 * @property {number} depth Height below the baseline.
 * @property {string} viewBox
 * @property {import('./flattenSvg.js').Shape[]} shapes
 * @property {string} description The formula as linear text, for screen readers.
 */

const unitsPerEm = 1000;
const maxCacheSize = 1000;
const texPackages = [
  'base',
  'ams',
  'boldsymbol',
  'cancel',
  'configmacros',
  'gensymb',
  'newcommand',
];
const texMacros = {
  bm: ['\\boldsymbol{#1}', 1],
  oiint: '\\mathop{\u222f}\\nolimits',
  overparen: ['\\overset{\\frown}{#1}', 1],
  // MathJax positions a tag relative to the page width, which a standalone SVG does not have.
  tag: ['\\qquad\\text{(#1)}', 1],
  // Formulas take the theme's text colour, so that they stay legible in dark mode.
  color: ['', 1],
  textcolor: ['{#2}', 2],
};

const systemCharacterWidth = systemFontSize / unitsPerEm;
const adaptor = liteAdaptor({
  cjkCharWidth: systemCharacterWidth,
  unknownCharWidth: systemCharacterWidth,
});
const handler = new HTMLHandler(adaptor);
const outputJax = new SVG({ fontCache: 'none' });
const cache = new Map();

function convertTex(tex, isDisplayStyle) {
  // A TeX instance keeps the macros, operators and labels that it has read, so none is reused.
  const inputJax = new TeX({
    packages: texPackages,
    macros: texMacros,
    formatError: (_, error) => {
      throw error;
    },
  });
  const document = handler.create('', { InputJax: inputJax, OutputJax: outputJax });
  const container = document.convert(tex, { display: isDisplayStyle });
  const svg = adaptor.firstChild(container);
  const viewBox = adaptor.getAttribute(svg, 'viewBox');
  const [, top, width, height] = viewBox.split(' ').map((length) => length / unitsPerEm);
  return {
    width,
    ascent: -top,
    depth: height + top,
    viewBox,
    shapes: flattenSvg(svg),
    description: describeMath(inputJax.parseOptions.root),
  };
}

function convertTexOrNull(tex, isDisplayStyle) {
  try {
    return convertTex(tex, isDisplayStyle);
  } catch {
    return null;
  }
}

/**
 * Typesets `tex`, or returns null when MathJax rejects it; the caller then shows the source.
 * Importing this module evaluates MathJax, so clients load it when the first formula is shown.
 * @returns {TypesetFormula | null}
 */
export function typesetTex(tex, { isDisplayStyle = false } = {}) {
  const key = `${isDisplayStyle}:${tex}`;
  if (!cache.has(key)) {
    if (cache.size >= maxCacheSize) cache.delete(cache.keys().next().value);
    cache.set(key, convertTexOrNull(tex, isDisplayStyle));
  }
  return cache.get(key);
}
