import { PortalProvider } from '@gorhom/portal';

import { useSheetStore } from '../../stores/sheetStore';
import { Column } from './Layout';

/** Draws open sheets above `children`, and meanwhile hides `children` from screen readers. */
export function SheetProvider({ children }) {
  const isSheetOpen = useSheetStore(({ sheetIds }) => sheetIds.length > 0);

  return (
    <PortalProvider>
      <Column flex gap="none" collapsable={false} aria-hidden={isSheetOpen}>
        {children}
      </Column>
    </PortalProvider>
  );
}
