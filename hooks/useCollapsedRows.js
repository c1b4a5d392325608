import { useState } from 'react';

/** The first `collapsedRowCount` of `rows`, and all of them once `expandRows` has been called. */
export function useCollapsedRows(rows, collapsedRowCount) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, collapsedRowCount);
  return {
    visibleRows,
    hiddenCount: rows.length - visibleRows.length,
    expandRows: () => setIsExpanded(true),
  };
}
