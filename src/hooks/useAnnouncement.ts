import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads a message out as it appears. On a phone, the alert role alone says nothing. */
export function useAnnouncement(message: string) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
