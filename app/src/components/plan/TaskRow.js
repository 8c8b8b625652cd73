import { useTranslation } from 'react-i18next';
import { useTaskLabels } from '../../hooks/useTaskLabels';
import { createThemedStyles, getSubjectAppearance, spacing, useIsLargeText } from '../../styles';
import { IconButton, IconCircle, ListRow } from '../ui';

export function TaskRow({ task, onOpen, onToggle }) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const { getTaskTitle, getTaskSubtitle } = useTaskLabels();
  const isLargeText = useIsLargeText();
  const title = getTaskTitle(task);
  const subtitle = getTaskSubtitle(task);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      titleLineCount={2}
      titleStyle={task.done && styles.doneTitle}
      leading={<IconCircle {...getSubjectAppearance(task.subject)} />}
      onPress={onOpen && (() => onOpen(task))}
      trailing={
        <IconButton
          role="checkbox"
          aria-checked={task.done}
          label={t('task.tick', { title: `${title}, ${subtitle}` })}
          icon={task.done ? 'check-circle' : 'circle-outline'}
          color={task.done ? 'success' : 'textMuted'}
          onPress={onToggle}
          style={isLargeText ? styles.compactCheckbox : styles.checkbox}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  doneTitle: { color: colors.textMuted, textDecorationLine: 'line-through' },
  checkbox: { marginRight: -spacing.sm },
  // The touch target takes the row's gap and the card's padding, so that long words fit the title.
  compactCheckbox: { marginLeft: -spacing.sm, marginRight: -spacing.lg },
}));
