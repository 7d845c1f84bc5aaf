import type { PropsWithChildren, ReactNode } from "react";

import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet, type SheetProps } from "./Sheet";
import { VStack } from "./Stack";

export type Option<Value> = {
  value: Value;
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
};

type OptionSheetProps<Value> = SheetProps & {
  options: Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => unknown;
};

/** Picks one of a few options. A list that needs a search field is a screen instead. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: PropsWithChildren<OptionSheetProps<Value>>) {
  return (
    <Sheet {...sheetProps}>
      <VStack role="radiogroup">
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ListRow
            key={optionValue}
            {...rowProps}
            isChecked={optionValue === value}
            accessory={
              optionValue === value ? (
                <Icon name="checkCircleFilled" color="link" />
              ) : (
                <Icon name="circle" color="textMuted" />
              )
            }
            onPress={() => {
              sheetProps.onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </VStack>
      {children}
    </Sheet>
  );
}
