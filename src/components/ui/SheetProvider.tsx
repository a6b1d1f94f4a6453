import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetPresenceContext = createContext<(isOpen: boolean) => void>(() => undefined);

/** Hosts the open sheet, and hides the screen behind it from screen readers. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <SheetPresenceContext value={setIsSheetOpen}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={isSheetOpen} style={styles.screen}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetPresenceContext>
  );
}

/** Reports an open sheet for as long as the caller is mounted. */
export function useSheetPresence(): void {
  const setIsSheetOpen = useContext(SheetPresenceContext);
  useEffect(() => {
    setIsSheetOpen(true);
    return () => setIsSheetOpen(false);
  }, [setIsSheetOpen]);
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
