import { useIsLargeText } from '../../styles';

/** An icon or artwork beside text. It is omitted when large text needs its width. */
export function Decoration({ children }) {
  return useIsLargeText() ? null : children;
}
