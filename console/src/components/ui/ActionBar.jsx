import { Flex } from 'antd';
import styles from './ActionBar.module.css';

/** A line of `status` and buttons that stays at the bottom of the window while the page scrolls. */
export function ActionBar({ status, children }) {
  return (
    <div className={styles.bar}>
      <div role="status">{status}</div>
      <Flex wrap gap="small">
        {children}
      </Flex>
    </div>
  );
}
