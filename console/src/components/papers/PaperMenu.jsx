import { useTranslation } from 'react-i18next';
import { deletePaper, unpublishPaper } from '../../api/paperApi';
import { useConfirm } from '../../hooks/useConfirm';
import { usePaperChange } from '../../hooks/usePapers';
import { RowMenu } from '../ui';

/** The actions on one StaffMockPaperRow. */
export function PaperMenu({ row: { paper, published, resultCount } }) {
  const { t } = useTranslation('papers');
  const confirm = useConfirm();
  const change = usePaperChange();

  function createItem(key, request, isAllowed) {
    const onClick = () =>
      confirm({
        title: t(`${key}.title`, { title: paper.title }),
        message: t(`${key}.message`),
        actionLabel: t(`${key}.action`),
        successMessage: t(`${key}.done`),
        isDanger: true,
        onConfirm: () => change(request, paper.id),
      });
    return { key, label: t(`${key}.action`), disabled: !isAllowed, onClick };
  }

  const items = [
    createItem('unpublishing', unpublishPaper, published),
    createItem('deletion', deletePaper, resultCount === 0),
  ];
  return <RowMenu name={paper.title} items={items} />;
}
