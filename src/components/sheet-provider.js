import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { CoveredLayer } from './covered-layer';

const SetOpenSheetCountContext = createContext(null);

export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <CoveredLayer isCovered={openSheetCount > 0}>{children}</CoveredLayer>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Hides the screens from screen readers while isOpen. */
export function useSheetRegistration(isOpen) {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isOpen, setOpenSheetCount]);
}
