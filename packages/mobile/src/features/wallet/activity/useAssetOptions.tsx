import type { AssetCode } from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import type { Option } from "@/components/OptionSheet";
import { usePortfolio } from "@/hooks/usePortfolio";
import { getAssetName } from "@/utils/currencies";

export function useAssetOptions(): Option<AssetCode>[] {
  const balances = usePortfolio().data?.balances ?? [];
  return balances.map(({ assetCode }) => ({
    value: assetCode,
    title: getAssetName(assetCode),
    leading: <AssetIcon code={assetCode} />,
  }));
}
