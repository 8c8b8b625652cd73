import { Skeleton } from 'antd';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState';
import { Panel } from './Panel';

/**
 * Shows a query's skeleton, its error with a retry, `empty` when `isEmpty(data)`, or
 * `children(data)`. A failed refresh keeps the loaded data, so a form inside it keeps its input.
 */
export function QueryState({ query, isEmpty, empty, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return isEmpty?.(query.data) ? <Panel>{empty}</Panel> : children(query.data);
  }
  if (query.isError) {
    return (
      <Panel>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Panel>
    );
  }
  return (
    <Panel>
      <div role="status" aria-label={t('loading')}>
        <Skeleton active paragraph={{ rows: 8 }} />
      </div>
    </Panel>
  );
}
