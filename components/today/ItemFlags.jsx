import { ChangedChip } from '../items/ChangedChip';
import { STATUS_LABELS } from '../items/changeLabels';
import { Badge } from '../ui';

/**
 * An item's status, doubts and recent changes, each as a badge.
 *
 * @param {{item: import('../../api/today').AgendaItem, changesHidden?: boolean}} props
 */
export function ItemFlags({ item, changesHidden = false }) {
  return (
    <>
      {item.status !== 'scheduled' && <Badge tone="error" label={STATUS_LABELS[item.status]} />}
      {item.isChildUncertain && <Badge tone="warning" icon="help-outline" label="Check child" />}
      {item.isDateUncertain && <Badge tone="warning" icon="help-outline" label="Check date" />}
      {!changesHidden && <ChangedChip changes={item.changes} currency={item.currency} />}
    </>
  );
}
