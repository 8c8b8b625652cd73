import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPlaybackTime } from '../../domain/playback';
import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Badge, Decoration, Icon, Text, TextColumn, Touchable } from '../ui';

/** A question, and the teacher's written reply. One with a moment in the replay jumps to it. */
export function AnsweredQuestionRow({ question, onPlayFrom }) {
  const styles = useStyles();
  const { t } = useTranslation('playback');
  const { text, reply, offsetSeconds } = question;
  const time = offsetSeconds === undefined ? null : formatPlaybackTime(offsetSeconds);
  const content = (
    <>
      {time && <Badge tabular icon="play" label={time} />}
      <TextColumn>
        <Text>{text}</Text>
      </TextColumn>
      <Decoration>
        <Icon name="check-circle" size={18} color="success" />
      </Decoration>
    </>
  );

  return (
    <View>
      {time ? (
        <Touchable
          aria-label={t('questions.playFrom', { text, time })}
          onPress={() => onPlayFrom(offsetSeconds)}
          style={styles.question}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.question}>{content}</View>
      )}
      {Boolean(reply) && (
        <View style={styles.reply}>
          <Text variant="badge" color="textMuted">
            {t('questions.reply')}
          </Text>
          <Text selectable>{reply}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  question: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  reply: {
    gap: 2,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
