import type { ApplicationProviderProps } from "@ui-kitten/components";

import { textVariants } from "./typography";

type Parameters = Record<string, string | number>;
type Mapping = Extract<
  ApplicationProviderProps,
  { mapping: unknown }
>["mapping"];

/** String values that name a colour token resolve against the active theme. */
function defineComponent(
  parameters: Parameters,
  {
    categories,
    checked,
  }: { categories?: Record<string, Parameters>; checked?: Parameters } = {},
) {
  return {
    meta: {
      scope: "all",
      // UI Kitten drops any style property that is not a key here.
      parameters: { ...parameters, ...categories?.body },
      appearances: { default: { default: true } },
      variantGroups: categories
        ? {
            category: Object.fromEntries(
              Object.keys(categories).map((name) => [
                name,
                { default: name === "body" },
              ]),
            ),
          }
        : {},
      states: checked
        ? { checked: { default: false, priority: 0, scope: "all" } }
        : {},
    },
    appearances: {
      default: {
        mapping: { ...parameters, ...(checked && { state: { checked } }) },
        variantGroups: categories ? { category: categories } : {},
      },
    },
  };
}

// `Text` sets the line height, because text that shrinks to fit must have none.
const textCategories = Object.fromEntries(
  Object.entries(textVariants).map(([name, { fontFamily, fontSize }]) => [
    name,
    { fontFamily, fontSize },
  ]),
);

/**
 * The UI Kitten mapping, limited to the components in use because it is processed at each start.
 */
export const mapping = {
  version: 1,
  components: {
    Text: defineComponent({ color: "text" }, { categories: textCategories }),
    Layout: defineComponent({ backgroundColor: "background" }),
    Divider: defineComponent({ backgroundColor: "border", height: 1 }),
    Toggle: defineComponent(
      {
        width: 52,
        height: 32,
        borderRadius: 16,
        borderWidth: 2,
        borderColor: "textMuted",
        backgroundColor: "border",
        thumbWidth: 28,
        thumbHeight: 28,
        thumbBorderRadius: 14,
        thumbBackgroundColor: "textMuted",
        iconWidth: 12,
        iconHeight: 12,
        iconTintColor: "textMuted",
      },
      {
        checked: {
          borderColor: "primary",
          backgroundColor: "primary",
          thumbBackgroundColor: "background",
          iconTintColor: "primary",
        },
      },
    ),
  },
} as unknown as Mapping; // Eva's schema type requires JSON Schema fields that its processor ignores.
