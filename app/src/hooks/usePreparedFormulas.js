import { listInlines } from '@ashore/common/richText/parseRichText';
import { useEffect } from 'react';

import { typesetFormula } from '../components/richText/inlineMetrics';

/** Lets the current screen appear first. */
const startDelayMs = 100;

function listFormulas(texts, format) {
  return texts
    .flatMap(listInlines)
    .filter((inline) => inline.type === 'formula')
    .map((node) => ({ node, format }));
}

function listQuestionFormulas({ stem, options, explanation = '' }) {
  return [
    ...listFormulas([stem, ...options], { isDisplayStyle: true }),
    ...listFormulas([explanation], { isDisplayStyle: false }),
  ];
}

/**
 * Fills the formula cache for `questions` before they are shown. Each formula has a timer of its
 * own, so a touch waits for one formula at most. Memoise `questions`.
 */
export function usePreparedFormulas(questions) {
  useEffect(() => {
    let timer;
    function typesetInTurn([formula, ...remainingFormulas]) {
      if (!formula) return;
      typesetFormula(formula.node, formula.format);
      timer = setTimeout(typesetInTurn, 0, remainingFormulas);
    }
    timer = setTimeout(() => typesetInTurn(questions.flatMap(listQuestionFormulas)), startDelayMs);
    return () => clearTimeout(timer);
  }, [questions]);
}
