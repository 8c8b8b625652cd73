const invisibleOperatorsPattern = /[\u2061-\u2064]/g;
const singleTermPattern = /^(?:[\d.]+|.)$/u;

function parenthesize(text) {
  return singleTermPattern.test(text) ? text : `(${text})`;
}

function describeScripts(base, subscript, superscript) {
  const lower = subscript ? `_${parenthesize(subscript)}` : '';
  const upper = superscript ? `^${parenthesize(superscript)}` : '';
  return base + lower + upper;
}

/**
 * Writes a MathJax MathML node as linear text, such as `(x+1)/2`. Screen readers speak these
 * symbols in the user's own language, which they cannot do for TeX commands.
 */
export function describeMath(node) {
  if (!node) return '';
  if (node.isToken) return node.getText().replace(invisibleOperatorsPattern, '');

  const parts = node.childNodes.map(describeMath);
  switch (node.kind) {
    case 'mfrac':
      return parts.map(parenthesize).join('/');
    case 'msqrt':
      return `√${parenthesize(parts[0])}`;
    case 'mroot':
      return `${parenthesize(parts[0])}^(1/${parts[1]})`;
    case 'msup':
    case 'mover':
      return describeScripts(parts[0], '', parts[1]);
    case 'msub':
    case 'munder':
    case 'msubsup':
    case 'munderover':
      return describeScripts(...parts);
    case 'mtable':
      return parts.join('; ');
    case 'mtr':
      return parts.join(', ');
    default:
      return parts.join('');
  }
}
