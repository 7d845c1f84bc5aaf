import { createContext, useContext } from "react";

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast>(() => {
  throw new Error("useToast was called outside ToastProvider");
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}
