/* The card's own edge ends the table. */
.table :global(.ant-table .ant-table-tbody > tr:last-child > td) {
  border-bottom: 0;
}
