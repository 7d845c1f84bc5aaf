import { isSameDay } from "date-fns/isSameDay";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";
import { formatDay } from "@/utils/formatDate";

import { Text, type TextProps } from "./Text";

type DayHeadingProps = {
  item: { createdAt: string };
  previousItem: { createdAt: string } | undefined;
  align?: TextProps["align"];
};

/** Names the day of `item`, unless `previousItem` is from the same day. */
export function DayHeading({ item, previousItem, align }: DayHeadingProps) {
  if (previousItem && isSameDay(item.createdAt, previousItem.createdAt)) {
    return null;
  }
  return (
    <Text
      role="heading"
      variant="label"
      color="textMuted"
      align={align}
      style={styles.heading}
    >
      {formatDay(item.createdAt)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
});
