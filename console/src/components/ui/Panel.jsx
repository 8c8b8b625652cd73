import { useId } from 'react';
import styles from './Panel.module.css';

/** A card. `isFlush` removes the body's padding, for a table. */
export function Panel({ title, description, actions, isFlush = false, children }) {
  const titleId = useId();
  return (
    <section className={styles.panel} aria-labelledby={title ? titleId : undefined}>
      {title && (
        <header className={styles.header}>
          <div>
            <h2 id={titleId} className={styles.title}>
              {title}
            </h2>
            {description && <p className={styles.description}>{description}</p>}
          </div>
          {actions}
        </header>
      )}
      <div className={isFlush ? styles.flushBody : styles.body}>{children}</div>
    </section>
  );
}
