import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { hideToast, showToast } from "@/components/ui/toast";

type Options<Result> = {
  /** Shown in a toast with Retry. Without it, the screen shows `failed` itself. */
  failure?: string;
  onDone?: (result: Result) => void;
};

/** Something the user asks for: it runs once however fast it is tapped, and a failure is shown. */
export function useAction<Result, Input = void>(
  work: (input: Input) => Promise<Result>,
  { failure, onDone }: Options<Result>,
) {
  const { t } = useTranslation();
  const status = useRef<"free" | "running" | "offeringRetry">("free");
  const mutation = useMutation({
    mutationFn: work,
    gcTime: 0,
    onSuccess: (result) => {
      status.current = "free";
      onDone?.(result);
    },
    onError: (_, input) => {
      status.current = failure ? "offeringRetry" : "free";
      const action = { label: t("common.retry"), onPress: () => run(input) };
      if (failure) showToast(failure, { warns: true, action });
    },
  });

  function run(input: Input) {
    if (status.current === "running") return;
    if (status.current === "offeringRetry") hideToast();
    status.current = "running";
    mutation.mutate(input);
  }

  // Retry must not outlive its screen, or it would save what the user has since discarded.
  useEffect(
    () => () => {
      if (status.current === "offeringRetry") hideToast();
    },
    [],
  );

  const { isPending: busy, isError: failed, isSuccess: done, data: result } = mutation;
  return { run, busy, failed, done, result, forget: mutation.reset };
}
