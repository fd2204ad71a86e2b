import { createStoredState } from "./storedState";

/** What a phone forgets when the app is removed. */
export const FRESH_INSTALL = {
  askedForPhotos: false,
  askedForLocation: false,
  /** Manage has changed which photos limited access shares. */
  selectionChanged: false,
  /** This install has heard of the purchase, by buying or restoring. */
  hasReceipt: false,
};

type Phone = typeof FRESH_INSTALL & {
  reinstalling: boolean;
  purchase: "none" | "pending" | "owned";
  hasSamples: boolean;
  downloaded: string[];
};

/** What the phone and the store remember, as against what the panel's switches decide. */
export const usePhone = createStoredState<Phone>("amblet-dev-phone", {
  ...FRESH_INSTALL,
  reinstalling: false,
  purchase: "none",
  hasSamples: true,
  downloaded: [],
});
