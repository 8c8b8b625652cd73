import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';

/** Returns the navigation state with which a question's page links back to the current URL. */
export function useParentState() {
  const { pathname, search } = useLocation();
  return { parentPath: pathname + search };
}

/** Returns PageHeader's `parent` for a question: the page that opened it, with its filters. */
export function useParentLink() {
  const { t } = useTranslation();
  const parentPath = useLocation().state?.parentPath ?? '/questions';
  const [area] = parentPath.match(/\w+/);
  return { to: parentPath, label: t(`${area}:title`) };
}
