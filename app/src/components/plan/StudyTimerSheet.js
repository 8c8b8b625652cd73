import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSeconds } from '../../domain/studyTimer';
import { useStudyTimer } from '../../hooks/useStudyTimer';
import { useTaskLabels } from '../../hooks/useTaskLabels';
import { getSubjectAppearance, spacing } from '../../styles';
import { BottomSheet, Button, ProgressRing, Text } from '../ui';

const maxRingFontScale = 1.2;

export function StudyTimerSheet({ task, onDone, onClose }) {
  const { t } = useTranslation('plan');
  const { getTaskTitle, getTaskSubtitle } = useTaskLabels();
  const { isRunning, progress, remainingSeconds, toggleTimer } = useStudyTimer(task);
  const isTimeUp = remainingSeconds === 0;
  const startLabel = t(progress > 0 ? 'timer.resume' : 'timer.start');
  const remainingTime = formatSeconds(remainingSeconds);
  const status = t(isTimeUp ? 'timer.timeUp' : 'timer.remaining');

  const footer = (
    <>
      {!isTimeUp && (
        <Button
          icon={isRunning ? 'pause' : 'play'}
          label={isRunning ? t('timer.pause') : startLabel}
          onPress={toggleTimer}
        />
      )}
      <Button
        variant={isTimeUp ? 'primary' : 'secondary'}
        label={t(task.done ? 'done' : 'timer.markDone')}
        onPress={task.done ? onClose : onDone}
      />
    </>
  );

  return (
    <BottomSheet visible title={getTaskTitle(task)} footer={footer} onClose={onClose}>
      <Text color="textMuted">{getTaskSubtitle(task)}</Text>
      <View style={styles.timer}>
        <ProgressRing
          size={184}
          strokeWidth={10}
          color={getSubjectAppearance(task.subject).tone}
          progress={progress}
          label={`${remainingTime} ${status}`}
        >
          <Text variant="display" tabular maxFontSizeMultiplier={maxRingFontScale}>
            {remainingTime}
          </Text>
          <Text aria-live="polite" color="textMuted" maxFontSizeMultiplier={maxRingFontScale}>
            {status}
          </Text>
        </ProgressRing>
        <Text variant="caption" color="textMuted" align="center">
          {t('timer.hint')}
        </Text>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', gap: spacing.lg },
});
