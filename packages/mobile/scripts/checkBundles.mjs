// Fails if an exported bundle contains dev code or exceeds the bytecode budget.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

const MAX_BYTECODE_BYTES = 7_500_000;
const DEV_SOURCE_PATTERN =
  /packages\/(mobile\/(dev|testing)|test-server)\/|react-native-web\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, "utf8"));
}

for (const platform of ["android", "ios"]) {
  const bundlePath = `dist/${readJson("dist/metadata.json").fileMetadata[platform].bundle}`;
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;

  assert.ok(
    sources.some((source) => source.endsWith("packages/mobile/src/App.tsx")),
    "source paths are not in the form that DEV_SOURCE_PATTERN expects",
  );
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `platform=${platform} byteCount=${byteCount} exceeds ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${byteCount} bytes of bytecode, no dev code`);
}
