import { StackActions, useNavigation } from "@react-navigation/native";
import type { NavigationAction } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useStartLookup } from "@/hooks/useStartLookup";
import type { LookupRequest } from "@/types/lookup";

interface LabelTextSubmission {
  submitRequest: (request: LookupRequest) => void;
  isSubmitted: boolean;
}

/** Adds the text to the lookup `lookupId`, or starts a lookup without one, then opens Results. */
export function useSubmitLabelText(lookupId: string | undefined): LabelTextSubmission {
  const navigation = useNavigation();
  const { lookupRunner } = useServices();
  const [exitAction, setExitAction] = useState<NavigationAction>();
  const isAppendingRef = useRef(false);

  // Leaving one render later lets `isSubmitted` turn the discard guard off first.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  const startLookup = useStartLookup((params) =>
    setExitAction(StackActions.replace("Results", params)),
  );

  const { mutate: appendText } = useMutation({
    mutationFn: ({ id, text }: { id: string; text: string }) => lookupRunner.setUserText(id, text),
    onSuccess: () => setExitAction(StackActions.popTo("Results", { lookupId }, { merge: true })),
    onError: () => {
      isAppendingRef.current = false;
    },
  });

  function submitRequest(request: LookupRequest): void {
    if (lookupId === undefined) {
      startLookup(request);
    } else if (!isAppendingRef.current) {
      // A double tap would append the text twice.
      isAppendingRef.current = true;
      appendText({ id: lookupId, text: request.query });
    }
  }

  return { submitRequest, isSubmitted: exitAction !== undefined };
}
