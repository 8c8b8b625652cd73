import { sumMarks } from '@ashore/common/sumMarks.js';
import { Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { sumSectionPoints } from '../../domain/paper';
import { Badge } from '../ui';

/** What an editor checks before publishing: the total, and the questions that are in homework. */
export function PaperStatus({ content: { sections, fullMarks }, withheldCount }) {
  const { t } = useTranslation('papers');
  const total = sumMarks(sections.map(sumSectionPoints));
  const isTotalCorrect = total === fullMarks;
  return (
    <Flex wrap gap="small" align="center">
      <strong>{t('marksUsed', { total, fullMarks: fullMarks ?? 0 })}</strong>
      <Badge tone={isTotalCorrect ? 'success' : 'warning'}>
        {t(isTotalCorrect ? 'totalMatches' : 'totalDiffers')}
      </Badge>
      {withheldCount > 0 && (
        <Badge tone="warning">{t('withheld.count', { count: withheldCount })}</Badge>
      )}
    </Flex>
  );
}
