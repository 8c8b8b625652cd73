import styles from './StatGrid.module.css';

/** Lays out four StatCards in one row, or in two when the window is narrow. */
export function StatGrid({ children }) {
  return <div className={styles.grid}>{children}</div>;
}
