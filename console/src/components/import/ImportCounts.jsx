import { CloseOutlined, EditOutlined, MinusOutlined, PlusOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { StatCard, StatGrid } from '../ui';

/** Each of `fixes` moves a rejected row to the new or the updated ones. */
export function ImportCounts({ report, fixes }) {
  const { t, i18n } = useTranslation('import');
  const fixCount = fixes.length;
  const updatingFixCount = fixes.filter((fix) => fix.questionId).length;
  const cards = [
    {
      status: 'created',
      tone: 'success',
      icon: <PlusOutlined />,
      count: report.createdCount + fixCount - updatingFixCount,
    },
    {
      status: 'updated',
      tone: 'primary',
      icon: <EditOutlined />,
      count: report.updatedCount + updatingFixCount,
    },
    { status: 'unchanged', tone: 'neutral', icon: <MinusOutlined />, count: report.unchangedCount },
    {
      status: 'rejected',
      tone: 'danger',
      icon: <CloseOutlined />,
      count: report.rejectedCount - fixCount,
    },
  ];
  return (
    <StatGrid>
      {cards.map(({ status, tone, icon, count }) => (
        <StatCard
          key={status}
          icon={icon}
          tone={tone}
          label={t(`statuses.${status}`)}
          value={count.toLocaleString(i18n.language)}
          note={
            status === 'rejected' && fixCount > 0
              ? t('fix.count', { count: fixCount })
              : t(`statusNotes.${status}`)
          }
        />
      ))}
    </StatGrid>
  );
}
