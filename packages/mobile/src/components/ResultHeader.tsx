import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { CoinIllustration, type Illustration } from "@/svgs/CoinIllustration";
import { formatUnknownValue } from "@/utils/formatText";

import { AmountText, type AmountTextProps } from "./AmountText";
import { VStack } from "./Stack";
import { Text } from "./Text";

type ResultHeaderProps = AmountTextProps &
  Illustration & {
    heading: string;
    caption: string;
  };

export const UPDATE_FOR_DETAILS = "Update Canji to see the details.";

/** The header of a status that only a newer server knows. */
export function UnknownStatusHeader({
  status,
  ...amountProps
}: AmountTextProps & { status: string }) {
  return (
    <ResultHeader
      {...amountProps}
      symbol="update"
      heading={formatUnknownValue(status)}
      caption={UPDATE_FOR_DETAILS}
    />
  );
}

/** The coin, heading and amount at the top of an outcome. */
export function ResultHeader({
  symbol,
  scene,
  heading,
  caption,
  ...amountProps
}: ResultHeaderProps) {
  const isCompact = useIsCompactHeight();
  const scale = useSharedValue(0.7);
  const settleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useAnnouncement(heading);
  useEffect(() => {
    scale.set(0.7);
    scale.set(withSpring(1, { duration: 250, dampingRatio: 0.55 }));
  }, [scale, symbol]);

  return (
    <VStack align="center" gap={isCompact ? "xs" : "sm"}>
      <Animated.View style={settleStyle}>
        <CoinIllustration
          symbol={symbol}
          scene={scene}
          size={isCompact ? 100 : 140}
        />
      </Animated.View>
      <Text role="heading" variant="heading" align="center">
        {heading}
      </Text>
      <AmountText variant="display" align="center" {...amountProps} />
      <Text color="textMuted" align="center">
        {caption}
      </Text>
    </VStack>
  );
}
