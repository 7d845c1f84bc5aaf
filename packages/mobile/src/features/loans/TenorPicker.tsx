import type { LoanTermResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radii, spacing, useColors } from "@/theme";
import { formatPercent } from "@/utils/formatAmount";
import { formatCount } from "@/utils/formatText";

type TenorPickerProps = {
  terms: LoanTermResponse[];
  value: number;
  onChange: (tenorDays: number) => void;
};

export function TenorPicker({ terms, value, onChange }: TenorPickerProps) {
  const colors = useColors();
  const selectedStyle = {
    borderColor: colors.link,
    backgroundColor: colors.linkBackground,
  };

  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        Pay back in
      </Text>
      <Row role="radiogroup" aria-label="Pay back in" gap="sm" wraps>
        {terms.map(({ tenorDays, ratePct }) => (
          <Touchable
            key={tenorDays}
            role="radio"
            aria-checked={tenorDays === value}
            onPress={() => onChange(tenorDays)}
            style={[
              styles.option,
              tenorDays === value
                ? selectedStyle
                : { borderColor: colors.border },
            ]}
          >
            <Text variant="bodyStrong">{formatCount(tenorDays, "day")}</Text>
            <Text variant="caption" color="textMuted">
              {formatPercent(ratePct)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1.5,
  },
});
