import { memo } from "react";

import { HStack } from "@/components/Stack";
import { Tile } from "@/components/Tile";
import { BorrowTile } from "@/features/products/loans/BorrowTile";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export const HomeTiles = memo(function HomeTiles({
  disabled,
}: {
  disabled: boolean;
}) {
  const navigation = useAppNavigation();
  return (
    <HStack gap="md">
      <Tile
        icon="globe"
        title="From abroad"
        subtitle="Through PayPal"
        background="accentBackground"
        disabled={disabled}
        onPress={() => navigation.navigate("Remittance")}
      />
      <BorrowTile disabled={disabled} />
    </HStack>
  );
});
