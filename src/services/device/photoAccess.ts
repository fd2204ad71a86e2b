import {
  addListener,
  getPermissionsAsync,
  presentPermissionsPicker,
  requestPermissionsAsync,
  type EventSubscription,
} from "expo-media-library";
import { PermissionsAndroid, Platform } from "react-native";

import type { PhotoAccess, PhotoLibrary } from "../contracts/photoLibrary";
import { isAndroidFrom } from "./androidVersion";
import { createSignal } from "@/utils/signal";

const changes = createSignal();
let observer: EventSubscription | undefined;

/** Asked of Android itself, since the library counts refused photo positions as refused access. */
const androidSharesAll = () =>
  PermissionsAndroid.check(
    isAndroidFrom(13)
      ? "android.permission.READ_MEDIA_IMAGES"
      : "android.permission.READ_EXTERNAL_STORAGE",
  );

async function readAccess(): Promise<PhotoAccess> {
  if (Platform.OS === "android" && (await androidSharesAll())) return "full";
  const { granted, accessPrivileges } = await getPermissionsAsync(false, ["photo"]);
  if (!granted) return "refused";
  return accessPrivileges === "limited" ? "limited" : "full";
}

async function currentAccess() {
  const access = await readAccess();
  // Not sooner: on iOS, observing the library brings up the permission prompt.
  if (access !== "refused") observer ??= addListener(() => changes.emit());
  return access;
}

export const photoAccess = {
  currentAccess,
  async requestAccess() {
    // Under limited access, Android answers a repeated request with its selection dialog.
    if ((await readAccess()) === "refused") await requestPermissionsAsync(false, ["photo"]);
    return currentAccess();
  },
  hidesPositions: async () =>
    isAndroidFrom(10) &&
    !(await PermissionsAndroid.check("android.permission.ACCESS_MEDIA_LOCATION")),
  async manageSelection() {
    if ((await currentAccess()) !== "limited") return;
    await presentPermissionsPicker(["photo"]);
    changes.emit();
  },
  onChange: changes.subscribe,
} satisfies Partial<PhotoLibrary>;
