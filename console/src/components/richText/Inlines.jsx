import { PictureOutlined } from '@ant-design/icons';
import { splitAtLineBreaks } from '@ashore/common/richText/splitAtLineBreaks.js';
import { Suspense, lazy } from 'react';
import styles from './RichText.module.css';

const FormulaSource = ({ node }) => node.source;

// MathJax is large, so it loads with the first formula. A failure must not unmount an open editor.
const Formula = lazy(() =>
  import('./Formula').then(
    (module) => ({ default: module.Formula }),
    () => ({ default: FormulaSource }),
  ),
);

/** Text, formulas and cloze blanks. A figure among them is shown as an icon. */
export function Inlines({ inlines, isDisplayStyle = false, activeBlank }) {
  function renderNode(node, index) {
    if (node.type === 'text') return node.text;
    if (node.type === 'figure') return <PictureOutlined key={index} title={node.alt} />;
    if (node.type === 'cloze') {
      return (
        <span key={index} className={styles.cloze} data-active={node.number === activeBlank}>
          {node.number}
        </span>
      );
    }
    return (
      <Suspense key={index} fallback={<span aria-busy>{node.source}</span>}>
        <Formula node={node} isDisplayStyle={isDisplayStyle} />
      </Suspense>
    );
  }

  // A browser would break the line between a formula and its punctuation.
  return splitAtLineBreaks(inlines).map((run, index) =>
    run.every((node) => node.type === 'text') ? (
      run.map(renderNode).join('')
    ) : (
      <span key={index} className={styles.run}>
        {run.map(renderNode)}
      </span>
    ),
  );
}
