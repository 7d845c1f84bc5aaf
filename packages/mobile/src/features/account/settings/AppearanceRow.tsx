import { useState } from "react";

import { IconBadge } from "@/components/Badge";
import { MenuRow } from "@/components/Menu";
import { OptionSheet, type Option } from "@/components/OptionSheet";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { preferencesChanged, type Preferences } from "@/store/preferencesSlice";

const OPTIONS: Option<Preferences["appearance"]>[] = [
  {
    value: "system",
    title: "System",
    subtitle: "Follows your phone",
    leading: <IconBadge icon="smartphone" />,
  },
  { value: "light", title: "Light", leading: <IconBadge icon="sun" /> },
  { value: "dark", title: "Dark", leading: <IconBadge icon="moon" /> },
];

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <MenuRow
        icon="moon"
        label="Appearance"
        value={OPTIONS.find((option) => option.value === appearance)?.title}
        onPress={() => setIsPicking(true)}
      />
      <OptionSheet
        isOpen={isPicking}
        title="Appearance"
        options={OPTIONS}
        value={appearance}
        onSelect={(value) =>
          dispatch(preferencesChanged({ appearance: value }))
        }
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
