import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../styles';
import { Field, Icon, Text } from '../ui';
import { useFieldBoxStyles } from '../ui/Field';

const appearances = {
  correct: { tone: 'success', icon: 'check' },
  wrong: { tone: 'danger', icon: 'close' },
};

/** What the student typed, read-only. `status` is correct, wrong or absent. */
export function SubmittedText({ label, text, status }) {
  const { t } = useTranslation('question');
  const { colors } = useTheme();
  const boxStyles = useFieldBoxStyles();
  const appearance = appearances[status];
  const isBlank = text.trim() === '';
  const shownText = isBlank ? t('notAnswered') : text;
  return (
    <Field label={label}>
      <View
        accessible
        role="group"
        aria-label={appearance ? `${shownText}, ${t(`option.${status}`)}` : shownText}
        style={[
          boxStyles.box,
          styles.box,
          appearance && {
            borderColor: colors[appearance.tone],
            backgroundColor: colors[`${appearance.tone}Soft`],
          },
        ]}
      >
        <Text variant="input" color={isBlank ? 'neutralText' : 'text'} style={styles.text}>
          {shownText}
        </Text>
        {appearance && <Icon name={appearance.icon} size={22} color={appearance.tone} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
