import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import prettierConfig from "eslint-config-prettier";
import { configs as typescriptConfigs } from "typescript-eslint";

const APP_SOURCE = "packages/mobile/src";
const TEST_FILES = ["**/*.test.{ts,tsx,android.tsx,native.tsx}"];

/** Lowest first. The directories of one layer may import each other and the layers before it. */
const LAYERS = [
  ["routes", "services", "store", "theme", "utils"],
  ["components", "hooks", "svgs"],
  ["features/account"],
  ["features/money"],
  ["features/products"],
  ["features/wallet"],
  ["features/access"],
  ["navigation", "providers"],
];

function restrictImports(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(layerIndex + 1).flat();
  const patterns = [
    { group: ["**/dev/**", "@testing/*"] },
    { group: ["../*"], message: "Import another directory through @/." },
    ...higherDirectories.map((directory) => ({
      group: [`@/${directory}/*`],
      message: `${directory} is a higher layer.`,
    })),
  ];
  return {
    files: directories.map((directory) => `${APP_SOURCE}/${directory}/**`),
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.venv/", "**/generated.ts"]),
  expoConfig,
  prettierConfig,
  {
    // TypeScript and the test runners resolve imports themselves.
    rules: {
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    rules: {
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: [
            "builtin",
            "external",
            "internal",
            ["parent", "sibling", "index"],
          ],
          pathGroups: [
            { pattern: "@/**", group: "internal" },
            { pattern: "@canji/**", group: "external" },
            { pattern: "@testing/**", group: "external", position: "after" },
          ],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: [`${APP_SOURCE}/**/*.{ts,tsx}`, "packages/api-client/src/**/*.ts"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...typescriptConfigs.recommendedTypeChecked.at(-1).rules,
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it; sort a copy." },
      ],
      "no-restricted-globals": ["error", "__DEV__", "window", "document"],
    },
  },
  LAYERS.map(restrictImports),
);
