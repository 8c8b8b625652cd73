import { useLocation } from 'react-router';

/** Returns the question list's path, with the filters and page from which the user left it. */
export function useListPath() {
  return `/questions${useLocation().state?.listSearch ?? ''}`;
}
