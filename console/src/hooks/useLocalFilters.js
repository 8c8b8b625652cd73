import { useState } from 'react';
import { pageSizes } from './useUrlFilters';

/** useUrlFilters for a list in a dialog, which must leave the URL of the page under it alone. */
export function useLocalFilters() {
  const [parameters, setParameters] = useState({ page: 1, pageSize: pageSizes[0] });
  const { page, pageSize, ...values } = parameters;

  function update(changes) {
    const entries = Object.entries({ ...parameters, page: 1, ...changes });
    setParameters(Object.fromEntries(entries.filter(([, value]) => value != null && value !== '')));
  }

  function clear() {
    setParameters({ page: 1, pageSize });
  }

  const isFiltered = Object.keys(values).length > 0;
  return { values, page, pageSize, parameters, isFiltered, update, clear };
}
