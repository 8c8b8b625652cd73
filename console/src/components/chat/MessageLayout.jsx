import { getAuthorTone } from '@ashore/common/chat/getAuthorTone.js';
import { getInitial } from '@ashore/common/getInitial.js';
import { useDateFormat } from '../../hooks/useDateFormat';
import { IconCircle } from '../ui';
import styles from './Chat.module.css';

/** A message's author, time and text. `badges` follow the name and `children` the text. */
export function MessageLayout({ message, badges, trailing, children }) {
  const formatDate = useDateFormat();
  return (
    <article className={styles.message}>
      <IconCircle tone={getAuthorTone(message)} size={32}>
        {getInitial(message.displayName)}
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
