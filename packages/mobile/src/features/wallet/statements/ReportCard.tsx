import { Card } from "@/components/Card";
import { Text } from "@/components/Text";

const TEXTS = {
  statement: {
    heading: "Every kobo, in and out",
    caption:
      "Each transaction and fee, with your opening and closing balances.",
  },
  gains: {
    heading: "What you made by selling",
    caption:
      "Each sale or swap of coins and dollars, with its cost and your gain or loss in Naira.",
  },
};

export type ReportKind = keyof typeof TEXTS;

export function ReportCard({ kind }: { kind: ReportKind }) {
  return (
    <Card background="header" hasMotif gap="xs">
      <Text role="heading" variant="heading" color="white">
        {TEXTS[kind].heading}
      </Text>
      <Text variant="caption" color="onHeaderMuted">
        {TEXTS[kind].caption}
      </Text>
    </Card>
  );
}
