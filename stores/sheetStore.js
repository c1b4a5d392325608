import { create } from 'zustand';

/** The ids of the open sheets, the topmost last. */
export const useSheetStore = create(() => ({ sheetIds: [] }));

/** Records `sheetId` as open. Returns a function that records it as closed. */
export function registerOpenSheet(sheetId) {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((otherId) => otherId !== sheetId),
    }));
}
