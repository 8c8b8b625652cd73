import { Tabs } from 'antd';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { PaperBuilder } from '../../components/papers/PaperBuilder';
import { PaperStateBadge } from '../../components/papers/PaperStateBadge';
import { ScoreDistribution } from '../../components/papers/ScoreDistribution';
import { PageHeader, QueryState } from '../../components/ui';
import { usePaper } from '../../hooks/usePapers';
import { useUrlFilters } from '../../hooks/useUrlFilters';

export function PaperScreen() {
  const { t } = useTranslation('papers');
  const { paperId } = useParams();
  const filters = useUrlFilters(['tab']);
  const query = usePaper(paperId);
  return (
    <>
      <PageHeader
        title={query.data?.content.title ?? t('paper')}
        description={query.data?.published && t('editHint')}
        parent={{ to: '/papers', label: t('title') }}
        badge={
          query.data && (
            <PaperStateBadge
              isPublished={query.data.published}
              hasProblems={query.data.problems.length > 0}
            />
          )
        }
      />
      <QueryState query={query}>
        {(paper) => (
          <Tabs
            key={paper.id}
            activeKey={filters.values.tab === 'scores' ? 'scores' : 'paper'}
            onChange={(tab) => filters.update({ tab })}
            items={[
              { key: 'paper', label: t('paper'), children: <PaperBuilder paper={paper} /> },
              {
                key: 'scores',
                label: t('scores.title'),
                children: <ScoreDistribution paperId={paper.id} />,
              },
            ]}
          />
        )}
      </QueryState>
    </>
  );
}
