import { useState, type ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { OptionSheet, type Option } from "@/components/OptionSheet";

export type FilterPickerProps<Value> = {
  label: string;
  /** The title of the option that clears the filter. */
  allTitle: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** A sheet that picks one option or all of them. `children` renders the control that opens it. */
export function FilterPicker<Value extends string>({
  label,
  allTitle,
  options,
  value,
  onChange,
  children,
}: FilterPickerProps<Value> & {
  children: (selection: Option<string>, openSheet: () => void) => ReactNode;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const allOption: Option<"all"> = {
    value: "all",
    title: allTitle,
    leading: <IconBadge icon="keypad" tone="accent" />,
  };
  const selection =
    options.find((option) => option.value === value) ?? allOption;

  return (
    <>
      {children(selection, () => setIsOpen(true))}
      <OptionSheet<Value | "all">
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[allOption, ...options]}
        value={selection.value}
        onSelect={(selected) =>
          onChange(selected === "all" ? undefined : selected)
        }
      />
    </>
  );
}
