import { useAccount } from '../../hooks/useAccount';
import { formatRelativeDate, getLocalDateTime } from '../../utils/dates';

/** "Today, 09:15" or "Fri 12 Mar, 09:15", in the family's time zone. */
export function useReceivedLabel({ receivedDate, receivedTime }) {
  const { family } = useAccount();
  const today = getLocalDateTime(family?.timeZone).date;
  return `${formatRelativeDate(receivedDate, today)}, ${receivedTime}`;
}
