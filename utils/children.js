/** The children of an item or task, or none while they are only candidates. */
export function selectConfirmedChildren(children, { childIds, isChildUncertain }) {
  return isChildUncertain ? [] : selectChildren(children, childIds);
}

/** The children whose ids are in `childIds`, in the order of `children`. */
export function selectChildren(children, childIds) {
  return children.filter((child) => childIds.includes(child.id));
}
