import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useCallback, useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { SheetContext } from "@/hooks/useModalScope";

/** Hosts every `Sheet` above `children`. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  // A sheet's aria-modal hides only its siblings on iOS, and nothing on Android.
  // A collapsable view would move the native screens to a new parent on each change.
  return (
    <SheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
