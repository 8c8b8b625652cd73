import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { createThemedStyles, spacing, useIsLargeText } from '../../styles';
import { ClozeContext } from '../richText/ClozeBlank';
import { RichText } from '../richText/RichText';
import { Icon, IconButton, Text } from '../ui';

/** The passage above its questions. It moves only to bring the current cloze blank into view. */
export function PassagePane({ text, passageIndex }) {
  const styles = useStyles();
  const { t } = useTranslation('question');
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const { scrollProps, contentProps, scrollIntoView } = useScrollIntoView();
  const activeRef = useRef(null);
  const cloze = useMemo(() => ({ activeNumber: passageIndex, activeRef }), [passageIndex]);

  useEffect(() => scrollIntoView(activeRef.current), [passageIndex, scrollIntoView]);

  return (
    <View style={[styles.pane, isExpanded && styles.expanded]}>
      <View style={styles.toolbar}>
        <Icon name="text-box-outline" size={18} color="textMuted" />
        <Text role="heading" variant="label">
          {t('passage.title')}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.position}>
          {!isLargeText && t('passage.position', { number: passageIndex })}
        </Text>
        <IconButton
          icon={isExpanded ? 'arrow-collapse-vertical' : 'arrow-expand-vertical'}
          size={20}
          color="textMuted"
          label={t(isExpanded ? 'passage.collapse' : 'passage.expand')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      <ScrollView {...scrollProps} persistentScrollbar tabIndex={0} testID="passage-scroll">
        <View {...contentProps} style={styles.content}>
          <ClozeContext.Provider value={cloze}>
            <RichText text={text} variant="passage" />
          </ClozeContext.Provider>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: {
    maxHeight: '44%',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  expanded: { maxHeight: '78%' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  position: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
