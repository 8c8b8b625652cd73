import { SendOutlined } from '@ant-design/icons';
import { countCharacters, maxMessageLength } from '@ashore/common/chat/chatState.js';
import { Button, Input } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './Chat.module.css';

export function ChatComposer({ onSend }) {
  const { t } = useTranslation('chat');
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const canSend = text !== '' && countCharacters(text) <= maxMessageLength;

  function handleSubmit(event) {
    event.preventDefault();
    onSend(text);
    setDraft('');
  }

  return (
    <form className={styles.composer} onSubmit={handleSubmit}>
      <Input
        aria-label={t('composer.label')}
        placeholder={t('composer.placeholder')}
        autoComplete="off"
        count={{ show: true, max: maxMessageLength, strategy: countCharacters }}
        value={draft}
        onChange={(event) => setDraft(event.target.value)}
      />
      <Button
        type="primary"
        htmlType="submit"
        aria-label={t('composer.send')}
        icon={<SendOutlined />}
        disabled={!canSend}
      />
    </form>
  );
}
