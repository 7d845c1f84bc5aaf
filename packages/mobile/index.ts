import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createNativeServices } from "@/services/createNativeServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set at build time");
}

const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
