import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createNativeServices } from "@/services/createNativeServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const bugsnagApiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
if (!apiUrl || !bugsnagApiKey) {
  throw new Error(
    "EXPO_PUBLIC_API_URL and EXPO_PUBLIC_BUGSNAG_API_KEY must be set at build time",
  );
}

const services = createNativeServices(apiUrl, bugsnagApiKey);

registerRootComponent(() => createElement(App, { services }));
