import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useState } from "react";
import type { Dispatch, PropsWithChildren, ReactElement, SetStateAction } from "react";
import { StyleSheet, View } from "react-native";

const SheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Draws sheets above its children, and hides the children from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

export function useRegisterOpenSheet(): void {
  const setOpenSheetCount = use(SheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
