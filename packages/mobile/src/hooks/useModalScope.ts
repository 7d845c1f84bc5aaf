import { createContext, useContext, useEffect } from "react";

/** Registers an open sheet. Returns a function that unregisters it. */
type RegisterSheet = () => () => void;

export const SheetContext = createContext<RegisterSheet>(() => {
  throw new Error("useModalScope was called outside SheetProvider");
});

/** Hides the screens from screen readers while `isSheetOpen` is true. */
export function useModalScope(isSheetOpen: boolean): void {
  const registerSheet = useContext(SheetContext);

  useEffect(() => {
    if (isSheetOpen) {
      return registerSheet();
    }
  }, [isSheetOpen, registerSheet]);
}
