import type { Tone } from "@/theme";

import { IconBadge } from "./Badge";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { MenuGroup } from "./Menu";

export type IconListItem = {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
};

/** A card that explains the steps or effects of an action. Its rows are not controls. */
export function IconList({ items }: { items: IconListItem[] }) {
  return (
    <MenuGroup>
      {items.map(({ icon, tone, title, subtitle }) => (
        <ListRow
          key={title}
          leading={<IconBadge icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          subtitleLineCount={2}
        />
      ))}
    </MenuGroup>
  );
}
