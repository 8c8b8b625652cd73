import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteChapter, reorderChapters } from '../../api/syllabusApi';
import { getMovedSiblingIds } from '../../domain/syllabus';
import { useConfirm } from '../../hooks/useConfirm';
import { useFeedback } from '../../hooks/useFeedback';
import { useSyllabusChange } from '../../hooks/useSyllabus';
import { RowMenu } from '../ui';

export function ChapterMenu({ subject, chapter, onEdit }) {
  const { t } = useTranslation('syllabus');
  const name = useLocalizedName()(chapter.name);
  const change = useSyllabusChange();
  const confirm = useConfirm();
  const { showError } = useFeedback();
  const reordering = useMutation({
    mutationFn: (ids) => change(reorderChapters, subject.code, ids),
    onError: showError,
  });

  function createMoveItem(key, offset) {
    const ids = getMovedSiblingIds(subject.chapters, chapter, offset);
    const disabled = !ids || reordering.isPending;
    return { key, label: t(key), disabled, onClick: () => reordering.mutate(ids) };
  }

  function confirmDelete() {
    confirm({
      title: t('deleteChapter.title', { name }),
      message: t('deleteChapter.message'),
      actionLabel: t('delete'),
      successMessage: t('deleteChapter.done'),
      isDanger: true,
      onConfirm: () => change(deleteChapter, subject.code, chapter.id),
    });
  }

  const addChild = () => onEdit({ parentId: chapter.id, variants: chapter.variants });
  const items = [
    { key: 'edit', label: t('edit'), onClick: () => onEdit(chapter) },
    ...(chapter.parentId ? [] : [{ key: 'addChild', label: t('addChild'), onClick: addChild }]),
    createMoveItem('moveUp', -1),
    createMoveItem('moveDown', 1),
    { type: 'divider' },
    { key: 'delete', label: t('delete'), danger: true, onClick: confirmDelete },
  ];
  return <RowMenu name={name} items={items} />;
}
