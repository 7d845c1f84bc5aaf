import type { Answer, AnswerTopic } from "@canji/api-client";
import { Divider } from "@ui-kitten/components";
import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { MenuGroup } from "@/components/Menu";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { Touchable } from "@/components/Touchable";
import { spacing } from "@/theme";

import { useAnswerAction } from "./useAnswerAction";

type AnswerListProps = { answers: Answer[]; initialTopic?: AnswerTopic };

/** The answer of `initialTopic` starts expanded. */
export function AnswerList({ answers, initialTopic }: AnswerListProps) {
  return (
    <MenuGroup key={initialTopic}>
      {answers.map((answer, index) => (
        <Fragment key={answer.topic}>
          {index > 0 && <Divider />}
          <AnswerRow
            answer={answer}
            startsExpanded={answer.topic === initialTopic}
          />
        </Fragment>
      ))}
    </MenuGroup>
  );
}

type AnswerRowProps = { answer: Answer; startsExpanded: boolean };

function AnswerRow({ answer, startsExpanded }: AnswerRowProps) {
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const action = useAnswerAction(answer.topic);

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <VStack flex={1}>
          <Text variant="bodyMedium">{answer.question}</Text>
        </VStack>
        <View style={isExpanded && styles.rotated}>
          <Icon name="chevronDown" color="textMuted" />
        </View>
      </Touchable>
      {isExpanded && (
        <VStack align="flex-start" gap="md" style={styles.answer}>
          <Text variant="caption" color="textMuted">
            {answer.text}
          </Text>
          {action && <TextButton {...action} />}
        </VStack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  rotated: { transform: [{ rotate: "180deg" }] },
  answer: { paddingBottom: spacing.lg },
});
