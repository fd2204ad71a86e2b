import { addEventListener, configure, refresh } from "@react-native-community/netinfo";

import type { Connectivity } from "../contracts/system";
import { system } from "./system";
import { createSignal } from "@/utils/signal";

const changes = createSignal();
let online = true;

// Left alone, netinfo polls a Google address on iOS. Configuring drops listeners, so it goes first.
configure({ reachabilityShouldRun: () => false });

addEventListener(({ isConnected }) => {
  const wasOnline = online;
  online = isConnected !== false;
  if (online !== wasOnline) changes.emit();
});

// iOS misses changes that happen while the app is in the background.
system.onForeground(() => void refresh());

export const connectivity: Connectivity = { isOnline: () => online, onChange: changes.subscribe };
