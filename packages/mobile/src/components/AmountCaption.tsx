import type { ReactNode } from "react";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Text } from "./Text";

/** The line under an `AmountInput`: its bounds, or the one that the amount violates. */
export function AmountCaption({
  helperText,
  error,
}: {
  helperText: ReactNode;
  error?: string;
}) {
  useAnnouncement(error);
  return (
    <Text
      variant="caption"
      color={error ? "danger" : "textMuted"}
      align="center"
    >
      {error ?? helperText}
    </Text>
  );
}
