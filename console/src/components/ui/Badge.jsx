import styles from './Badge.module.css';
import { getToneStyle } from './toneStyle';

export function Badge({ tone = 'neutral', children }) {
  return (
    <span className={styles.badge} style={getToneStyle(tone)}>
      {children}
    </span>
  );
}
