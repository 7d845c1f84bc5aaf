import type { AssetCode } from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import type { Option } from "@/components/OptionSheet";
import { usePortfolio } from "@/hooks/usePortfolio";
import { ASSET_NAMES } from "@/utils/currencies";

export function useAssetOptions(): Option<AssetCode>[] {
  const balances = usePortfolio().data?.balances ?? [];
  return balances.map(({ assetCode }) => ({
    value: assetCode,
    title: ASSET_NAMES[assetCode],
    leading: <AssetIcon code={assetCode} />,
  }));
}
