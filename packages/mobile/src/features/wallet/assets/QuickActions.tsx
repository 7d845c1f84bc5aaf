import type { AssetCode } from "@canji/api-client";
import { memo } from "react";

import { QuickAction } from "@/components/QuickAction";
import { HStack } from "@/components/Stack";

import { useQuickActions } from "./useQuickActions";

type QuickActionsProps = {
  /** Selects the actions that apply to this asset, and preselects it in their forms. */
  assetCode?: AssetCode;
  disabled: boolean;
};

export const QuickActions = memo(function QuickActions({
  assetCode,
  disabled,
}: QuickActionsProps) {
  return (
    <HStack gap="xs">
      {useQuickActions(assetCode).map((action) => (
        <QuickAction key={action.label} {...action} disabled={disabled} />
      ))}
    </HStack>
  );
});
