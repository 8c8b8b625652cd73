const tokenPattern = /\\(?:left|right)(?![a-zA-Z])\s*(?:\\[a-zA-Z]+|\\?.)|\\[a-zA-Z]+|\\?[^]/g;
const groupStartPattern = /^(?:\{$|\\begin$|\\left(?![a-zA-Z]))/;
const groupEndPattern = /^(?:\}$|\\end$|\\right(?![a-zA-Z]))/;
const bracketStartPattern = /^(?:[([]|\\\{|\\langle)$/;
const bracketEndPattern = /^(?:[)\]]|\\\}|\\rangle)$/;
const relationPattern =
  /^(?:[=<>]|\\(?:[lg]eq?|[lg]eqslant|neq?|approx|Rightarrow|Leftrightarrow))$/;
const takesNextTokenPattern = /^(?:[_^]|\\not|\\[bB]igg?[lrm]?)$/;
// These act on the rest of their group, which a split would cut short.
const groupWideCommandPattern = /\\(?:over|atop|choose|rm|bf|it|def|newcommand)(?![a-zA-Z])/;

/** Splits `tex` before each token outside all groups and brackets that `isBoundary` accepts. */
function splitAtTopLevel(tex, isBoundary) {
  if (groupWideCommandPattern.test(tex)) return [tex];
  const parts = [''];
  let groupDepth = 0;
  let bracketDepth = 0;
  let previous = null;
  for (const token of tex.match(tokenPattern)) {
    if (token.trim() !== '') {
      const isTopLevel = groupDepth === 0 && bracketDepth === 0;
      if (isTopLevel && previous && isBoundary(previous, token)) parts.push('');
      previous = token;
    }
    parts[parts.length - 1] += token;

    if (groupStartPattern.test(token)) groupDepth += 1;
    if (groupEndPattern.test(token)) groupDepth -= 1;
    if (groupDepth > 0) continue;
    if (bracketStartPattern.test(token)) bracketDepth += 1;
    if (bracketEndPattern.test(token)) bracketDepth = Math.max(0, bracketDepth - 1);
  }
  return parts;
}

/** Splits a list such as `a=1, b=2` after its commas, keeping the space that follows each. */
export function splitTexAtCommas(tex) {
  const parts = splitAtTopLevel(tex, (previous) => previous === ',');
  return parts.map((part, index) => (index < parts.length - 1 ? `${part}\\,` : part));
}

/** Splits a chain such as `a=b<c` before its relations. `{}` keeps the space before each. */
export function splitTexAtRelations(tex) {
  const parts = splitAtTopLevel(
    tex,
    (previous, token) => relationPattern.test(token) && !takesNextTokenPattern.test(previous),
  );
  return parts.map((part, index) => (index > 0 ? `{}${part}` : part));
}
