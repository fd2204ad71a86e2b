import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { DevPage } from "./page/DevPage";
import { exposeProbe } from "./probe";
import { services } from "./services";
import { i18n } from "@/i18n";
import { Root } from "@/Root";

function BrowserApp() {
  return (
    <DevPage>
      <Root services={services} />
    </DevPage>
  );
}

i18n.on("languageChanged", (tag) => document.documentElement.setAttribute("lang", tag));
exposeProbe();
registerRootComponent(BrowserApp);
