import { Form } from 'antd';
import { PhonePreview } from '../questions/PhonePreview';
import styles from './questionEditor.module.css';

/** Cards of Form.Items beside the preview of `content`. */
export function EditorLayout({ content, children }) {
  return (
    <div className={styles.layout}>
      <Form layout="vertical" component="div" className={styles.fields}>
        {children}
      </Form>
      <PhonePreview content={content} />
    </div>
  );
}
