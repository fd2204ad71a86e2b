import { Copy } from "./Copy";
import { useAnnouncement } from "@/hooks/useAnnouncement";

/** What is wrong with the field above it. */
export function ErrorLine({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Copy as="small" tone="danger" role="alert">
      {message}
    </Copy>
  );
}
