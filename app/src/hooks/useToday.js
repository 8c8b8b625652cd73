import { getDateInZone } from '../domain/calendarDate';
import { useNow } from './useNow';
import { useProfile } from './useProfile';

/** Today's calendar date in `timeZone`, which defaults to the profile's. */
export function useToday(timeZone) {
  const profile = useProfile().data;
  return getDateInZone(useNow(), timeZone ?? profile?.timeZone);
}
