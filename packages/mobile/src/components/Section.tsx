import type { PropsWithChildren } from "react";

import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

type SectionProps = {
  title: string;
  action?: { label: string; onPress: () => void };
};

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<SectionProps>) {
  return (
    <Column gap="xs">
      <Row justify="space-between" gap="md" wraps>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}
