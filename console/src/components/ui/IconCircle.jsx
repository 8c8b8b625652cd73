import styles from './IconCircle.module.css';
import { getToneStyle } from './toneStyle';

/** A decorative icon, or an initial, on a tinted circle. */
export function IconCircle({ tone = 'primary', size = 40, children }) {
  const style = { ...getToneStyle(tone), width: size, height: size, fontSize: size * 0.44 };
  return (
    <span className={styles.circle} style={style} aria-hidden>
      {children}
    </span>
  );
}
