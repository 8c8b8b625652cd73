import { isUserMuted } from '@ashore/common/chat/chatState.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAuth } from '../../context/AuthContext';
import { createThemedStyles, spacing } from '../../styles';
import { SegmentedControl } from '../ui';
import { ChatBanner } from './ChatBanner';
import { ChatComposer } from './ChatComposer';
import { ChatTab } from './ChatTab';

/**
 * The chat of a class. It fills its parent, which handles the keyboard and the bottom inset, as
 * `<Screen scrollable={false} background="card">` does. A host can also mark questions answered.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useSessionChat').useSessionChat>} props.chat
 * @param {import('react').ReactNode} [props.materials] The content of a third tab, Materials.
 */
export function ChatPanel({ chat, materials, style }) {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { user } = useAuth();
  const [tab, setTab] = useState('all');
  const openCount = chat.questions.filter((question) => !question.answered).length;
  const tabs = [
    { value: 'all', label: t('tabs.chat') },
    {
      value: 'questions',
      label: openCount > 0 ? t('tabs.openQuestions', { openCount }) : t('tabs.questions'),
    },
    ...(materials ? [{ value: 'materials', label: t('tabs.materials') }] : []),
  ];
  const isMuted = isUserMuted(chat, user.id);

  function sendMessage(message) {
    if (!message.isQuestion) setTab('all');
    chat.actions.sendMessage(message);
  }

  return (
    <View style={[styles.panel, style]}>
      <View style={styles.tabs}>
        <SegmentedControl
          fitsLabels
          label={t('tabs.label')}
          options={tabs}
          value={tab}
          onChange={setTab}
        />
      </View>
      <ChatBanner chat={chat} isMuted={isMuted} />
      {tab === 'materials' ? (
        <ScrollView contentContainerStyle={styles.materials}>{materials}</ScrollView>
      ) : (
        <ChatTab key={tab} chat={chat} filter={tab} />
      )}
      <ChatComposer
        isHost={chat.isHost}
        isHidden={tab === 'materials'}
        isDisabled={isMuted || chat.connectionState === 'refused'}
        onSend={sendMessage}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flex: 1, backgroundColor: colors.background },
  tabs: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
  },
  materials: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
