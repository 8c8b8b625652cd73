import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../../styles';
import { Button, Card, IconCircle, Switch, Text, Touchable } from '../ui';

/**
 * The tab's main action, under `shortcuts: [{label, icon, tone, onPress}]`. Without `showsPractice`
 * only the shortcuts show, which leaves a small phone room to say why there are no questions.
 */
export function PracticeCard({
  shortcuts,
  showsPractice,
  canPractise,
  onPractise,
  wrongOnly,
  onWrongOnlyChange,
}) {
  const { t } = useTranslation('bank');
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.shortcuts}>
        {shortcuts.map(({ label, icon, tone, onPress }) => (
          <Touchable
            key={icon}
            aria-label={label}
            onPress={onPress}
            style={[styles.shortcut, isLargeText && styles.halfLine]}
          >
            <IconCircle icon={icon} tone={tone} />
            <Text variant="caption" weight="medium" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {showsPractice && (
        <>
          <View style={styles.actions}>
            <Button
              icon="play"
              label={t('practice20')}
              disabled={!canPractise}
              onPress={onPractise}
              style={styles.practise}
            />
            <Switch
              showsLabel
              label={t('wrongOnly')}
              value={wrongOnly}
              onValueChange={onWrongOnlyChange}
              style={styles.wrongOnly}
            />
          </View>
          <Text variant="caption" color="textMuted" style={styles.explanation}>
            {t('practiceExplanation')}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  halfLine: { minWidth: '40%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  // Takes nearly all spare width while the switch is beside it; on its own line the switch fills.
  practise: { flexGrow: 100 },
  explanation: { marginTop: -spacing.sm },
  wrongOnly: { flexGrow: 1 },
});
