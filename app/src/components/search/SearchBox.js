import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  createThemedStyles,
  maxFontScale,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../styles';
import { Decoration, Icon, IconButton } from '../ui';

const maxSearchLength = 100;

export function SearchBox({ value, onChangeText }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const { colors, name: themeName } = useTheme();
  return (
    <View style={styles.box}>
      <Decoration>
        <Icon name="magnify" size={22} color="textMuted" />
      </Decoration>
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={t('title')}
        placeholder={t('placeholder')}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={maxFontScale}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={maxSearchLength}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textMuted"
          label={t('clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
