import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { spacing, useFontScale } from '../../styles';
import { Icon, Text, Touchable } from '../ui';
import { SessionBadge } from './SessionBadge';

const numberWidth = 20;
const minTextWidth = 116;

/** A row of the syllabus. `number` counts from 1; a cancelled session has none. */
export function SessionRow({ session, number, isLocked }) {
  const { t } = useTranslation('courses');
  const openSession = useOpenSession();
  const timing = useSessionLabels().getTiming(session);
  const fontScale = useFontScale();
  const isCancelled = session.state === 'cancelled';
  const isWatched = session.isCompleted && !isLocked;
  const labelParts = [
    session.title,
    timing,
    t(`state.${session.state}`),
    isWatched && t('watched'),
    isLocked && t('locked'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openSession(session)}
      style={styles.row}
    >
      <View style={{ minWidth: numberWidth * fontScale + spacing.xs }}>
        {isWatched ? (
          <Icon name="check-circle" size={20} color="success" />
        ) : (
          <Text variant="label" color="textMuted" tabular>
            {isCancelled ? '–' : String(number).padStart(2, '0')}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <Text
            variant="row"
            color={isCancelled ? 'textMuted' : 'text'}
            style={isCancelled && styles.cancelled}
          >
            {session.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {timing}
          </Text>
        </View>
        <View style={styles.status}>
          <SessionBadge state={session.state} />
          {isLocked && <Icon name="lock-outline" size={20} color="textMuted" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  // On a narrow screen the status wraps below the text.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cancelled: { textDecorationLine: 'line-through' },
});
