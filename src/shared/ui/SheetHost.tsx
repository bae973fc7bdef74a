import {PortalProvider} from '@gorhom/portal';
import {createContext, use, useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const SheetCountContext = createContext<
  ((update: (sheetCount: number) => number) => void) | null
>(null);

/** Renders open sheets above `children`, which TalkBack skips meanwhile. */
export function SheetHost({children}: {children: ReactNode}) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={
            sheetCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

export function useSheetRegistration() {
  const setSheetCount = use(SheetCountContext);
  useEffect(() => {
    setSheetCount?.(sheetCount => sheetCount + 1);
    return () => setSheetCount?.(sheetCount => sheetCount - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
