import { useId } from 'react';
import { IconCircle } from './IconCircle';
import styles from './StatCard.module.css';

/** One headline figure. `note` is a line of context under it. */
export function StatCard({ icon, tone, label, value, note }) {
  const labelId = useId();
  return (
    <div className={styles.card} role="group" aria-labelledby={labelId}>
      <IconCircle tone={tone} size={44}>
        {icon}
      </IconCircle>
      <div>
        <p id={labelId} className={styles.label}>
          {label}
        </p>
        <p className={styles.value}>{value}</p>
        <p className={styles.note}>{note}</p>
      </div>
    </div>
  );
}
