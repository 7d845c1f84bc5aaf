import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/SegmentedControl";

import type { TransferForm } from "./useTransferForm";

const MODE_SEGMENTS = [
  { value: "pay", label: "Pay" },
  { value: "request", label: "Request" },
] as const;

export function ModeControl({ form }: { form: TransferForm }) {
  return (
    <View style={styles.control}>
      <SegmentedControl
        segments={MODE_SEGMENTS}
        value={form.mode}
        onChange={form.selectMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({ control: { width: 192, maxWidth: "100%" } });
