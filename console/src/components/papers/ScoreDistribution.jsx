import {
  BarChartOutlined,
  LineChartOutlined,
  TeamOutlined,
  TrophyOutlined,
} from '@ant-design/icons';
import { Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { useScoreDistribution } from '../../hooks/usePapers';
import { EmptyState, Panel, QueryState, StatCard, StatGrid } from '../ui';
import { CountChart } from '../ui/CountChart';

const cardPropsByField = {
  studentCount: { icon: <TeamOutlined />, tone: 'primary' },
  meanScore: { icon: <BarChartOutlined />, tone: 'english' },
  medianScore: { icon: <LineChartOutlined />, tone: 'maths' },
  highestScore: { icon: <TrophyOutlined />, tone: 'specialised' },
};

function listBands(bucketCounts) {
  const bandWidth = 100 / bucketCounts.length;
  return bucketCounts.map((count, index) => ({
    label: `${index * bandWidth}–${(index + 1) * bandWidth}%`,
    count,
  }));
}

export function ScoreDistribution({ paperId }) {
  const { t, i18n } = useTranslation('papers');
  const query = useScoreDistribution(paperId);
  return (
    <QueryState
      query={query}
      isEmpty={({ studentCount }) => studentCount === 0}
      empty={
        <EmptyState
          icon={<BarChartOutlined />}
          title={t('scores.none')}
          message={t('scores.noneHint')}
        />
      }
    >
      {(distribution) => (
        <Flex vertical gap={16}>
          <StatGrid>
            {Object.entries(cardPropsByField).map(([field, cardProps]) => (
              <StatCard
                key={field}
                {...cardProps}
                label={t(`scores.${field}`)}
                value={distribution[field].toLocaleString(i18n.language)}
              />
            ))}
          </StatGrid>
          <Panel title={t('scores.distribution')} description={t('scores.distributionHint')}>
            <CountChart
              title={t('scores.distribution')}
              seriesName={t('scores.studentCount')}
              bars={listBands(distribution.bucketCounts)}
              tone="primary"
            />
          </Panel>
        </Flex>
      )}
    </QueryState>
  );
}
