import { isStrongMastery, isWeakMastery } from '../../domain/mastery';

export function getMasteryTone(mastery) {
  if (isWeakMastery(mastery)) return 'danger';
  return isStrongMastery(mastery) ? 'success' : 'warning';
}
