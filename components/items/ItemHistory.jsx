import { router } from 'expo-router';

import { useAccount } from '../../hooks/useAccount';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { formatRelativeDate, getLocalDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { SettingsGroup, SettingsRow } from '../ui';
import { describeChange } from './changeLabels';

function describeAuthor({ isParentEdit, changedByName }) {
  if (!isParentEdit) return 'From a message';
  return changedByName ? `Edited by ${changedByName}` : 'Edited';
}

/** The changes of one message share `at`, and keep the server's order. */
function compareNewestFirst(first, second) {
  return Date.parse(second.at) - Date.parse(first.at);
}

/**
 * Every change to an item, newest first. Renders nothing if there is none.
 *
 * @param {{item: import('../../api/items').Item}} props
 */
export function ItemHistory({ item }) {
  const { family } = useAccount();
  const today = useFamilyDate();
  if (item.history.length === 0) return null;

  return (
    <SettingsGroup title="History">
      {[...item.history].sort(compareNewestFirst).map((entry) => {
        const { label, text } = describeChange(entry, item.currency);
        const { date } = getLocalDateTime(family?.timeZone, entry.at);
        return (
          <SettingsRow
            key={entry.id}
            icon={entry.isParentEdit ? 'edit' : 'update'}
            tone={entry.isParentEdit ? 'neutral' : 'info'}
            title={text}
            subtitle={joinDetails([label, describeAuthor(entry), formatRelativeDate(date, today)])}
            onPress={entry.sourceId && (() => router.push(`/sources/${entry.sourceId}`))}
          />
        );
      })}
    </SettingsGroup>
  );
}
