import { SearchOutlined } from '@ant-design/icons';
import { Button, Skeleton, Table } from 'antd';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { pageSizes } from '../../hooks/useUrlFilters';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import styles from './PagedTable.module.css';
import { Panel } from './Panel';

/**
 * A table of one page of `{items, totalCount}`, with its loading, empty and error states.
 * `query` comes from usePagedQuery and `filters` from useUrlFilters. `toolbar` holds the filter
 * controls, and `empty` shows when there are no rows and no filters. Other props go to Table.
 */
export function PagedTable({ query, filters, toolbar, empty, ...tableProps }) {
  const { t } = useTranslation();
  const { items, totalCount } = query.data ?? {};
  const lastPage = Math.max(1, Math.ceil(totalCount / filters.pageSize));
  const isPastLastPage = !query.isPlaceholderData && filters.page > lastPage;

  useEffect(() => {
    if (isPastLastPage) filters.update({ page: lastPage });
  }, [isPastLastPage, lastPage, filters]);

  const clearButton = <Button onClick={filters.clear}>{t('table.clearFilters')}</Button>;

  function renderBody() {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.isPending || isPastLastPage) {
      return (
        <div className={styles.skeleton} role="status" aria-label={t('loading')}>
          <Skeleton active title={false} paragraph={{ rows: 10, width: '100%' }} />
        </div>
      );
    }
    if (totalCount === 0 && !filters.isFiltered) return empty;
    if (totalCount === 0) {
      return (
        <EmptyState
          icon={<SearchOutlined />}
          title={t('table.noMatches')}
          message={t('table.noMatchesHint')}
          action={clearButton}
        />
      );
    }
    const pagination = {
      className: styles.pagination,
      current: filters.page,
      pageSize: filters.pageSize,
      total: totalCount,
      pageSizeOptions: pageSizes,
      showSizeChanger: totalCount > pageSizes[0],
      showTotal: (total, [from, to]) => t('table.range', { from, to, total }),
      onChange: (page, pageSize) => filters.update({ page, pageSize }),
    };
    return (
      <Table
        rowKey="id"
        dataSource={items}
        loading={query.isPlaceholderData && { delay: 200 }}
        scroll={{ x: 720 }}
        pagination={pagination}
        {...tableProps}
      />
    );
  }

  return (
    <Panel isFlush>
      {toolbar && (
        <div className={styles.toolbar} role="search">
          {toolbar}
        </div>
      )}
      {renderBody()}
    </Panel>
  );
}
