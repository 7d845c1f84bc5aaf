import {
  api,
  useGetSupportContactQuery,
  useListAnswersQuery,
  type Answer,
} from "@canji/api-client";
import { useState } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { InlineEmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ScreenProps } from "@/routes";
import { useAppDispatch } from "@/store/hooks";

import { AnswerList } from "./AnswerList";
import { ContactActions } from "./ContactActions";
import { RecentTickets } from "./RecentTickets";
import { searchAnswers } from "./searchAnswers";

export function SupportScreen({ navigation }: ScreenProps<"Support">) {
  const dispatch = useAppDispatch();
  const answersQuery = useListAnswersQuery();
  const { data: contact } = useGetSupportContactQuery();
  const [searchText, setSearchText] = useState("");
  const isSearching = searchText.trim() !== "";

  return (
    <Screen
      title="Support"
      gap="edge"
      onRefresh={() => dispatch(api.util.invalidateTags(["Support"]))}
      footer={
        <Button
          label="New request"
          icon="edit"
          onPress={() => navigation.navigate("NewTicket")}
        />
      }
    >
      <OfflineBanner message="This page may be out of date." />
      <SearchField
        label="Search for an answer"
        value={searchText}
        onChangeText={setSearchText}
      />
      {!isSearching && (
        <>
          {contact && <ContactActions contact={contact} />}
          <RecentTickets />
        </>
      )}
      <QueryView
        query={answersQuery}
        subject="our answers"
        skeleton={<AnswersSkeleton />}
        isInline
      >
        {({ items }) =>
          isSearching ? (
            <SearchResults answers={items} searchText={searchText} />
          ) : (
            <VStack gap="md">
              <Text role="heading" variant="heading">
                Common questions
              </Text>
              <AnswerList answers={items} />
            </VStack>
          )
        }
      </QueryView>
    </Screen>
  );
}

function AnswersSkeleton() {
  return (
    <SkeletonGroup gap="md">
      <Skeleton width={180} height={26} />
      <Skeleton height={240} />
    </SkeletonGroup>
  );
}

type SearchResultsProps = { answers: Answer[]; searchText: string };

function SearchResults({ answers, searchText }: SearchResultsProps) {
  const navigation = useAppNavigation();
  const matches = searchAnswers(answers, searchText);

  return matches[0] ? (
    <AnswerList answers={matches} initialTopic={matches[0].topic} />
  ) : (
    <InlineEmptyState
      symbol="search"
      title="No answer matches"
      message="Try other words, or ask us. We’ll notify you when we reply."
      action={{
        label: "Ask us",
        onPress: () =>
          navigation.navigate("NewTicket", { body: searchText.trim() }),
      }}
    />
  );
}
