import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../styles';
import { Field, Icon, Text } from '../ui';
import { useFieldBoxStyles } from '../ui/Field';

const looks = {
  correct: { tone: 'success', icon: 'check' },
  wrong: { tone: 'danger', icon: 'close' },
};

/** What the student typed, read-only. `status` is correct, wrong or absent. */
export function SubmittedText({ label, text, status }) {
  const { t } = useTranslation('question');
  const { colors } = useTheme();
  const boxStyles = useFieldBoxStyles();
  const look = looks[status];
  const isBlank = text.trim() === '';
  const shownText = isBlank ? t('notAnswered') : text;
  return (
    <Field label={label}>
      <View
        accessible
        role="group"
        aria-label={look ? `${shownText}, ${t(`option.${status}`)}` : shownText}
        style={[
          boxStyles.box,
          styles.box,
          look && { borderColor: colors[look.tone], backgroundColor: colors[`${look.tone}Soft`] },
        ]}
      >
        <Text variant="input" color={isBlank ? 'neutralText' : 'text'} style={styles.text}>
          {shownText}
        </Text>
        {look && <Icon name={look.icon} size={22} color={look.tone} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
