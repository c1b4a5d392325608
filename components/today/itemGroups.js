import { selectConfirmedChildren } from '../../utils/children';

/** @typedef {import('../../api/today').AgendaChild} AgendaChild */
/** @typedef {import('../../api/today').AgendaItem} AgendaItem */

/**
 * @typedef {object} ItemGroup
 * @property {string} key
 * @property {'child' | 'everyone' | 'unassigned'} kind
 * @property {AgendaChild[]} children
 * @property {AgendaItem[]} items
 */

function getGroupKind(item, children) {
  const childCount = selectConfirmedChildren(children, item).length;
  if (childCount === 0) return 'unassigned';
  return childCount > 1 && childCount === children.length ? 'everyone' : 'child';
}

/**
 * Groups a day's items by child. An item for every child, or for no certain child, appears once in
 * a group of its own kind. Empty groups are omitted.
 *
 * @param {AgendaItem[]} items
 * @param {AgendaChild[]} children
 * @returns {ItemGroup[]}
 */
export function groupItemsByChild(items, children) {
  const listItems = (kind) => items.filter((item) => getGroupKind(item, children) === kind);
  return [
    ...children.map((child) => ({
      key: child.id,
      kind: 'child',
      children: [child],
      items: listItems('child').filter((item) => item.childIds.includes(child.id)),
    })),
    { key: 'everyone', kind: 'everyone', children, items: listItems('everyone') },
    { key: 'unassigned', kind: 'unassigned', children: [], items: listItems('unassigned') },
  ].filter((group) => group.items.length > 0);
}
