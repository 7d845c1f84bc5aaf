import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from "react";

import { Toast } from "@/components/Toast";
import { ToastContext } from "@/hooks/useToast";

const TOAST_DURATION_MS = 3_500;

export function ToastProvider({ children }: PropsWithChildren) {
  // The state is an object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}
