import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Monogram } from "@/components/Badge";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import type { ScreenProps } from "@/routes";
import { spacing } from "@/theme";

import { searchRegions } from "./regions";

export function RegionPickerScreen({
  navigation,
  route,
}: ScreenProps<"RegionPicker">) {
  const { returnRoute, region } = route.params;
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");

  return (
    <Screen title="Country or region" kind="close" scrolls={false}>
      <View style={styles.search}>
        <SearchField
          label="Search name or code"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        role="radiogroup"
        data={searchRegions(query)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.edge,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.callingCode}
            leading={<Monogram name={item.code} />}
            isChecked={item.code === region}
            accessory={
              item.code === region && (
                <Icon name="checkCircleFilled" color="link" />
              )
            }
            onPress={() => navigation.popTo(returnRoute, { region: item.code })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            symbol="search"
            title="No country found"
            message="Try its English name, or a code like +44."
            action={{ label: "Show all", onPress: () => setQuery("") }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.edge, paddingVertical: spacing.sm },
});
