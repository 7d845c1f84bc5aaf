import { useListBanksQuery, type Bank } from "@canji/api-client";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BankMonogram } from "@/components/Avatar";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { ScreenProps } from "@/routes";
import { spacing } from "@/theme";

import { isMostUsedBank, searchBanks } from "./bankNames";

export function BankPickerScreen({
  navigation,
  route,
}: ScreenProps<"BankPicker">) {
  const { returnRoute, isUssdOnly } = route.params;
  const insets = useSafeAreaInsets();
  const query = useListBanksQuery();
  const [searchText, setSearchText] = useState("");
  const banks = searchBanks(query.data?.items ?? [], searchText).filter(
    (bank) => bank.supportsUssd || !isUssdOnly,
  );

  return (
    <Screen kind="close" title="Choose a bank" scrolls={false}>
      <VStack flex={1} gap="sm" style={styles.content}>
        <SearchField
          label="Search banks"
          value={searchText}
          onChangeText={setSearchText}
        />
        <QueryView query={query} subject="the banks">
          {() => (
            <FlashList
              data={banks}
              keyExtractor={(bank) => bank.code}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              showsVerticalScrollIndicator={false}
              contentContainerStyle={{ paddingBottom: insets.bottom }}
              renderItem={({ item: bank, index }) => (
                <>
                  {searchText === "" && (
                    <GroupHeading bank={bank} previousBank={banks[index - 1]} />
                  )}
                  <ListRow
                    leading={<BankMonogram bankName={bank.shortName} />}
                    title={bank.shortName}
                    subtitle={
                      bank.name === bank.shortName ? undefined : bank.name
                    }
                    onPress={() =>
                      navigation.popTo(returnRoute, { bank }, { merge: true })
                    }
                  />
                </>
              )}
              ListEmptyComponent={
                <EmptyState
                  symbol="search"
                  title="No bank by that name"
                  message={
                    isUssdOnly
                      ? "Check the spelling. If your bank has no USSD, use a bank transfer."
                      : "Check the spelling, or try the first few letters."
                  }
                  action={{
                    label: "Show all banks",
                    onPress: () => setSearchText(""),
                  }}
                />
              }
            />
          )}
        </QueryView>
      </VStack>
    </Screen>
  );
}

/** Names the group of `bank`, unless `previousBank` is in the same one. */
function GroupHeading({
  bank,
  previousBank,
}: {
  bank: Bank;
  previousBank: Bank | undefined;
}) {
  const isMostUsed = isMostUsedBank(bank);
  if (previousBank && isMostUsedBank(previousBank) === isMostUsed) {
    return null;
  }
  return (
    <Text
      role="heading"
      variant="label"
      color="textMuted"
      style={styles.heading}
    >
      {isMostUsed ? "Most used" : "Other banks"}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
  content: { paddingHorizontal: spacing.edge, paddingTop: spacing.sm },
});
