import { VStack } from "./Stack";
import { Text } from "./Text";

export type ScreenIntroProps = {
  title: string;
  message: string;
  align?: "center";
};

/** The large title and one-sentence instruction of a step. */
export function ScreenIntro({ title, message, align }: ScreenIntroProps) {
  return (
    <VStack gap="sm">
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      <Text color="textMuted" align={align}>
        {message}
      </Text>
    </VStack>
  );
}
