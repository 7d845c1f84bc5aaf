import { execFileSync } from "node:child_process";

const SETTINGS = {
  NODE_ENV: "production",
  EXPO_PUBLIC_API_URL: "https://api.canji.example",
  EXPO_PUBLIC_BUGSNAG_API_KEY: "0".repeat(32),
  PASSKEY_RP_ID: "canji.example",
};

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      cwd: `${__dirname}/..`,
      env: {
        PATH: process.env.PATH,
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        ...SETTINGS,
      },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
  return JSON.parse(output);
}

function loadConfig(overrides) {
  jest.replaceProperty(process, "env", { ...SETTINGS, ...overrides });
  jest.resetModules();
  return jest.requireActual("../app.config").default;
}

afterEach(() => jest.restoreAllMocks());

describe("the generated native configuration", () => {
  let android, ios;

  beforeAll(() => {
    ({ android, ios } = introspectConfig()._internal.modResults);
  });

  function listPermissions(mergeRule) {
    return android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] === mergeRule)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  }

  it("declares only the Android permissions in use", () => {
    expect(listPermissions(undefined)).toEqual([
      "CAMERA",
      "INTERNET",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  it("removes the unused Android permissions that libraries declare", () => {
    expect(listPermissions("remove")).toEqual([
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("describes only the iOS permissions in use", () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
    ).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("associates the iOS app with the passkey and link domains", () => {
    expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
      "webcredentials:canji.example",
      "applinks:api.canji.example",
    ]);
  });

  it("claims only the linked paths as Android app links", () => {
    const [activity] = android.manifest.manifest.application[0].activity;
    const filter = activity["intent-filter"].find(
      ({ $ }) => $?.["android:autoVerify"],
    );

    expect(filter.data.map(({ $ }) => Object.values($).join(" "))).toEqual([
      "https api.canji.example /r/",
      "https api.canji.example /request/",
    ]);
  });

  it("adopts the scene life cycle that Xcode 27 requires", () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }]);
  });

  it("requires HTTPS on iOS outside the local network", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: true,
    });
  });
});

it.each([
  [{ EXPO_PUBLIC_API_URL: "" }, "EXPO_PUBLIC_API_URL is not set"],
  [
    { EXPO_PUBLIC_BUGSNAG_API_KEY: "" },
    "EXPO_PUBLIC_BUGSNAG_API_KEY is not set",
  ],
  [{ PASSKEY_RP_ID: "" }, "PASSKEY_RP_ID is not set"],
  [
    { PASSKEY_RP_ID: "https://canji.example" },
    "PASSKEY_RP_ID=https://canji.example does not match",
  ],
  [
    { EXPO_PUBLIC_API_URL: "http://api.canji.example" },
    "EXPO_PUBLIC_API_URL=http://api.canji.example does not match",
  ],
])("rejects a production build with %j", (overrides, expectedMessage) => {
  expect(() => loadConfig(overrides)).toThrow(expectedMessage);
});

it("accepts an HTTP API address in a development build", () => {
  const overrides = {
    NODE_ENV: "development",
    EXPO_PUBLIC_API_URL: "http://canji.local:8000",
  };

  expect(loadConfig(overrides).name).toBe("Canji");
});
