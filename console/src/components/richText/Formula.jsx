import { typesetTex } from '@ashore/common/tex/typesetTex.js';
import { useTranslation } from 'react-i18next';
import styles from './RichText.module.css';

/** A typeset formula on the text's baseline. TeX that MathJax rejects shows as marked source. */
export function Formula({ node, isDisplayStyle }) {
  const { t } = useTranslation('questions');
  const formula = typesetTex(node.tex, { isDisplayStyle });
  if (!formula) {
    return (
      <span className={styles.invalidFormula} title={t('richText.invalidFormula')}>
        {node.source}
      </span>
    );
  }
  const { width, ascent, depth, viewBox, shapes, description } = formula;
  const style = {
    width: `${width}em`,
    height: `${ascent + depth}em`,
    verticalAlign: `${-depth}em`,
  };
  return (
    <svg
      role="img"
      aria-label={description}
      className={styles.formula}
      viewBox={viewBox}
      style={style}
    >
      {shapes.map(({ element: Shape, attributes, text }, index) => (
        <Shape key={index} {...attributes}>
          {text}
        </Shape>
      ))}
    </svg>
  );
}
