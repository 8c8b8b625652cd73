import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { redoCountForMastery } from '../../domain/notebook';
import { useNotebook } from '../../hooks/useNotebook';
import { createThemedStyles, spacing } from '../../styles';
import { Badge, Text } from '../ui';

/** The question's state in the notebook, under its explanation. Empty when it is not there. */
export function NotebookStatus({ questionId, isRedo }) {
  const styles = useStyles();
  const { t } = useTranslation('practice');
  const notebook = useNotebook({ refetchOnMount: false });
  const item = notebook.data?.find((candidate) => candidate.questionId === questionId);
  if (!item) return null;

  const showsRedoProgress = isRedo && !item.mastered && item.correctRedoCount > 0;
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {showsRedoProgress
          ? t('notebook.redosLeft', { count: redoCountForMastery - item.correctRedoCount })
          : t('notebook.timesWrong', { count: item.timesWrong })}
      </Text>
      {item.mastered ? (
        <Badge tone="success" icon="check-decagram-outline" label={t('notebook.mastered')} />
      ) : (
        <Badge tone="danger" icon="notebook-outline" label={t('notebook.inNotebook')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  caption: { flex: 1 },
}));
