import { deleteDatabaseAsync } from "expo-sqlite";

import { removeAllFiles } from "./standIns/files";
import { FRESH_INSTALL, usePhone } from "./state/phone";

/** The running app holds the diary open and may still write, so the next launch deletes it. */
export function reinstall() {
  localStorage.clear();
  usePhone.setState({ ...FRESH_INSTALL, reinstalling: true });
  window.location.replace("/");
}

export async function finishReinstall() {
  if (!usePhone.getState().reinstalling) return;
  usePhone.setState({ reinstalling: false });
  await Promise.all([deleteDatabaseAsync("amblet.db"), removeAllFiles()]);
}
