import { useAccount } from '../../hooks/useAccount';
import { getLocalDateTime } from '../../utils/dates';

/** Today's date in the family's time zone. */
export function useFamilyDate() {
  const { family } = useAccount();
  return getLocalDateTime(family?.timeZone).date;
}
