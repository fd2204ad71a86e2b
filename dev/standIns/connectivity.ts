import { onSwitch, switches } from "../state/switches";
import type { Connectivity } from "@/services/contracts/system";

export const connectivity: Connectivity = {
  isOnline: () => !switches().offline,
  onChange: (listener) => onSwitch(["offline"], listener),
};

export function requireNetwork() {
  if (!connectivity.isOnline()) throw new Error("The phone is offline");
}
