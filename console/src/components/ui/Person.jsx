import { IconCircle } from './IconCircle';
import styles from './Person.module.css';

/** A person's initial and name, over one line of `detail`. */
export function Person({ name, detail, tone }) {
  const [initial] = name.toUpperCase();
  return (
    <div className={styles.person}>
      <IconCircle tone={tone} size={36}>
        {initial}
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
