import { getInitial } from '@ashore/common/getInitial.js';
import { IconCircle } from './IconCircle';
import styles from './Person.module.css';

/** A person's initial and name, over one line of `detail`. */
export function Person({ name, detail, tone }) {
  return (
    <div className={styles.person}>
      <IconCircle tone={tone} size={36}>
        {getInitial(name)}
      </IconCircle>
      <div className={styles.text}>
        <p className={styles.name} title={name}>
          {name}
        </p>
        <p className={styles.detail} title={detail}>
          {detail}
        </p>
      </div>
    </div>
  );
}
