import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useMotionStyle } from '../../hooks/useMotionStyle';
import { createThemedStyles, radii, spacing, transitionDurationMs } from '../../styles';
import { RichText } from '../richText/RichText';
import { Icon, Text } from '../ui';

const correctAppearance = { icon: 'check-circle', tone: 'success' };
const wrongAppearance = { icon: 'close-circle', tone: 'danger' };
const ungradedAppearance = { icon: 'lightbulb-on-outline', tone: 'primary' };

const popAnimation = {
  animationName: {
    '0%': { transform: [{ scale: 0.4 }] },
    '70%': { transform: [{ scale: 1.25 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  animationDuration: `${transitionDurationMs}ms`,
};

function getVerdict(t, question, { correct, selfMarkedPoints, isSelfMarking }) {
  const letters = question.options.length > 0 && question.answer.join('');
  if (correct === undefined) {
    if (isSelfMarking) return { ...ungradedAppearance, title: t('feedback.compare') };
    const title = letters ? t('feedback.answerIs', { letters }) : t('notAnswered');
    return { ...ungradedAppearance, title };
  }
  const appearance = correct ? correctAppearance : wrongAppearance;
  if (selfMarkedPoints !== undefined) {
    const title = t('feedback.selfMarked', { points: selfMarkedPoints, total: question.points });
    return { ...appearance, title };
  }
  if (correct) return { ...appearance, title: t('feedback.correct') };
  return {
    ...appearance,
    title: letters ? t('feedback.wrongChoice', { letters }) : t('feedback.wrong'),
  };
}

function listKeySections(t, { type, answer }) {
  if (type === 'written') return [{ label: t('feedback.modelAnswer'), text: answer[0] }];
  if (type !== 'fill') return [];
  return answer.map((text, index) => ({
    label: t(answer.length === 1 ? 'feedback.answerKey' : 'feedback.blankKey', {
      number: index + 1,
    }),
    text,
  }));
}

/** The verdict, the answer key and the explanation. QuestionView documents the props. */
export function FeedbackPanel({ question, footer, ...result }) {
  const styles = useStyles();
  const { t } = useTranslation('question');
  const popStyle = useMotionStyle(popAnimation);
  const { icon, tone, ...verdict } = getVerdict(t, question, result);
  const title = result.title ?? verdict.title;
  const keySections = listKeySections(t, question);
  const explanation = {
    label: keySections.length > 0 && t('feedback.explanation'),
    text: question.explanation,
  };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.panel}>
      <View style={styles.verdict}>
        <Animated.View key={icon} style={popStyle}>
          <Icon name={icon} size={22} color={tone} />
        </Animated.View>
        <Text role="heading" variant="row" color={`${tone}Text`} style={styles.title}>
          {title}
        </Text>
      </View>
      {[...keySections, explanation]
        .filter((section) => section.text)
        .map(({ label, text }) => (
          <View key={label} style={styles.section}>
            {label && (
              <Text variant="badge" color="textMuted">
                {label}
              </Text>
            )}
            <RichText text={text} />
          </View>
        ))}
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: 10, padding: 14, borderRadius: radii.card, backgroundColor: colors.background },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  section: { gap: 2 },
}));
