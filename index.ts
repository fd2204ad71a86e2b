import "@expo/metro-runtime";
// Before the router: the system can start the app for a fix alone, with no screen.
import "@/services/device/backgroundRecording";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { Root } from "@/Root";
import { deviceServices } from "@/services/device";

registerRootComponent(() => createElement(Root, { services: deviceServices }));
