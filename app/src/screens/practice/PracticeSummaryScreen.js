import { PracticeSummary } from '../../components/practice/PracticeSummary';
import { StoredPractice } from '../../components/practice/StoredPractice';

export function PracticeSummaryScreen() {
  return <StoredPractice component={PracticeSummary} />;
}
