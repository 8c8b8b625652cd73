import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useReminderLabels } from '../../hooks/useReminderLabels';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { getSubjectAppearance, spacing, useIsLargeText } from '../../styles';
import { SessionBadge } from '../courses/SessionBadge';
import { IconButton, IconCircle, ListRow } from '../ui';

/** `bell` is null for a session that can no longer be reminded of, which shows its state. */
export function DaySessionRow({ session, bell }) {
  const { t } = useTranslation('timetable');
  const openSession = useOpenSession();
  const { getTimeRange } = useSessionLabels();
  const { getLead } = useReminderLabels();
  const isLargeText = useIsLargeText();
  const detail = bell?.isOn ? t('reminder', { lead: getLead(bell.leadMin) }) : session.courseTitle;

  return (
    <ListRow
      leading={<IconCircle {...getSubjectAppearance(session.subject)} />}
      title={session.title}
      subtitle={`${getTimeRange(session)} · ${detail}`}
      value={!bell && isLargeText ? t(`courses:state.${session.state}`) : undefined}
      onPress={() => openSession(session)}
      trailing={
        bell ? (
          <IconButton
            role="switch"
            aria-checked={bell.isOn}
            label={t('reminders:remindMe', { title: session.title })}
            icon={bell.isOn ? 'bell' : 'bell-outline'}
            color={bell.isOn ? 'primary' : 'textMuted'}
            onPress={bell.toggle}
            style={styles.bell}
          />
        ) : (
          !isLargeText && <SessionBadge state={session.state} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  bell: { marginRight: -spacing.sm },
});
