import { countCharacters, maxMessageLength } from '@ashore/common/chat/chatState.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { chatMessageSchema } from '../../domain/chatMessage';
import {
  createThemedStyles,
  maxFontScale,
  radii,
  sizes,
  spacing,
  typography,
  useIsLargeText,
  useTheme,
} from '../../styles';
import { Icon, IconButton, Text, Touchable } from '../ui';

function getPlaceholderKey({ isLargeText, isHost, isQuestion }) {
  if (isLargeText) return 'composer.shortPlaceholder';
  if (isHost) return 'composer.hostPlaceholder';
  return isQuestion ? 'composer.questionPlaceholder' : 'composer.placeholder';
}

/** The message form. Hiding or disabling it keeps the draft. */
export function ChatComposer({ isHost, isHidden, isDisabled, onSend }) {
  const styles = useStyles();
  const { colors, name: themeName } = useTheme();
  const { t } = useTranslation('chat');
  const isLargeText = useIsLargeText();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { text: '', isQuestion: false },
    resolver: zodResolver(chatMessageSchema),
  });
  const { field: text } = useController({ control, name: 'text' });
  const { field: isQuestion } = useController({ control, name: 'isQuestion' });
  const characterCount = countCharacters(text.value.trim());
  const excessCount = characterCount - maxMessageLength;
  const canSend = !isDisabled && characterCount > 0 && excessCount <= 0;
  const placeholderKey = getPlaceholderKey({ isLargeText, isHost, isQuestion: isQuestion.value });

  const submitMessage = handleSubmit((message) => {
    reset();
    onSend(message);
  });

  if (isHidden) return null;
  return (
    <View style={styles.composer}>
      <View style={styles.options}>
        {isHost ? (
          <View style={styles.option}>
            <Icon name="human-male-board" size={20} color="maths" />
            <Text weight="medium">{t('composer.hostMode')}</Text>
          </View>
        ) : (
          <Touchable
            role="checkbox"
            aria-label={t('question')}
            aria-checked={isQuestion.value}
            onPress={() => isQuestion.onChange(!isQuestion.value)}
            style={styles.option}
          >
            <Icon
              name={isQuestion.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isQuestion.value ? 'primary' : 'textMuted'}
            />
            <Text weight="medium">{t('question')}</Text>
          </Touchable>
        )}
        <Text variant="caption" color={excessCount > 0 ? 'danger' : 'textMuted'} tabular>
          {`${characterCount}/${maxMessageLength}`}
        </Text>
      </View>
      {excessCount > 0 && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {t('composer.tooLong', { count: excessCount })}
        </Text>
      )}
      <View style={styles.inputRow}>
        <TextInput
          aria-label={t('composer.label')}
          placeholder={t(placeholderKey)}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={maxFontScale}
          enterKeyHint="send"
          submitBehavior="submit"
          value={text.value}
          onChangeText={text.onChange}
          onSubmitEditing={canSend ? submitMessage : undefined}
          style={styles.input}
        />
        <IconButton
          icon="send"
          size={20}
          color="onPrimary"
          label={t('composer.send')}
          disabled={!canSend}
          onPress={submitMessage}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  options: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  error: { marginBottom: spacing.xs },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  send: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));
