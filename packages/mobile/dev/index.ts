import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";

import { createDevServices } from "./createDevServices";

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
