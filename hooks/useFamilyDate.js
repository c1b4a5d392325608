import { getLocalDateTime } from '../utils/dates';
import { useAccount } from './useAccount';
import { useClockValue } from './useClockValue';

/** Today's date in the family's time zone. */
export function useFamilyDate() {
  const { family } = useAccount();
  return useClockValue(() => getLocalDateTime(family?.timeZone).date);
}
