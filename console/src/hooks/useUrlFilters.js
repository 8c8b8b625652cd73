import { useSearchParams } from 'react-router';

export const pageSizes = [20, 50, 100];

function parsePage(text) {
  return /^[1-9]\d{0,5}$/.test(text) ? Number(text) : 1;
}

/**
 * Keeps a list's filters and paging in the URL, so that reload, Back and a shared link restore them.
 * `values` holds the filters that are set, as strings; `parameters` adds `page` and `pageSize`.
 * `update(changes)` removes a filter whose value is empty, and returns to page 1 unless it sets one.
 *
 * @param {string[]} filterNames
 */
export function useUrlFilters(filterNames) {
  const [searchParams, setSearchParams] = useSearchParams();
  const activeNames = filterNames.filter((name) => searchParams.get(name));
  const values = Object.fromEntries(activeNames.map((name) => [name, searchParams.get(name)]));
  const page = parsePage(searchParams.get('page'));
  const pageSize =
    pageSizes.find((size) => String(size) === searchParams.get('pageSize')) ?? pageSizes[0];

  function update(changes) {
    const merged = { ...Object.fromEntries(searchParams), page: null, ...changes };
    const entries = Object.entries(merged).filter(([, value]) => value != null && value !== '');
    setSearchParams(Object.fromEntries(entries), { replace: true, preventScrollReset: true });
  }

  function clear() {
    update(Object.fromEntries(filterNames.map((name) => [name, null])));
  }

  const parameters = { ...values, page, pageSize };
  return { values, page, pageSize, parameters, isFiltered: activeNames.length > 0, update, clear };
}
