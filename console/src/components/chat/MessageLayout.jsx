import { getAuthorTone } from '@ashore/common/chat/getAuthorTone.js';
import { useDateFormat } from '../../hooks/useDateFormat';
import { IconCircle } from '../ui';
import styles from './Chat.module.css';

/** A message's author, time and text. `badges` follow the name and `children` the text. */
export function MessageLayout({ message, badges, trailing, children }) {
  const formatDate = useDateFormat();
  const [initial] = message.displayName.toUpperCase();
  return (
    <article className={styles.message}>
      <IconCircle tone={getAuthorTone(message)} size={32}>
        {initial}
      </IconCircle>
      <div className={styles.body}>
        <p className={styles.byline}>
          <span className={styles.name}>{message.displayName}</span>
          <time dateTime={message.sentAt}>{formatDate(message.sentAt, 'time')}</time>
          {badges}
        </p>
        <p className={styles.text}>{message.text}</p>
        {children}
      </div>
      {trailing}
    </article>
  );
}
