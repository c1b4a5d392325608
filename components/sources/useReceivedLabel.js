import { useFamilyDate } from '../../hooks/useFamilyDate';
import { formatRelativeDate } from '../../utils/dates';

/** "Today, 09:15" or "Fri 12 Mar, 09:15", in the family's time zone. */
export function useReceivedLabel({ receivedDate, receivedTime }) {
  return `${formatRelativeDate(receivedDate, useFamilyDate())}, ${receivedTime}`;
}
