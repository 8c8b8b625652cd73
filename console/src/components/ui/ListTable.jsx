import { Table } from 'antd';
import styles from './ListTable.module.css';

/** A table of all `rows`, which scrolls sideways below `minWidth` pixels. Other props go to Table. */
export function ListTable({ rows, minWidth = 720, ...tableProps }) {
  return (
    <Table
      className={styles.table}
      rowKey="id"
      dataSource={rows}
      pagination={false}
      scroll={{ x: minWidth }}
      {...tableProps}
    />
  );
}
