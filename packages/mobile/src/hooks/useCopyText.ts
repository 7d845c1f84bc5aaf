import { setStringAsync } from "expo-clipboard";

import { useToast } from "./useToast";

/** Returns a function that copies `text` and shows "<label> copied". */
export function useCopyText() {
  const showToast = useToast();
  return async (label: string, text: string) => {
    await setStringAsync(text);
    showToast(`${label} copied`);
  };
}
