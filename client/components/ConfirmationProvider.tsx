import { createContext, useCallback, useContext, useState, type ReactNode } from "react";

import { ConfirmationDialog, type ConfirmationOptions } from "./ConfirmationDialog";

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

interface ConfirmationRequest {
  options: ConfirmationOptions;
  resolve(isConfirmed: boolean): void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    return new Promise((resolve) => {
      setRequest((replacedRequest) => {
        // A double tap replaces the first request, which counts as cancelled.
        replacedRequest?.resolve(false);
        return { options, resolve };
      });
    });
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && <ConfirmationDialog {...request.options} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}

/** Returns a function that shows the dialog and resolves to true if the user confirms. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) throw new Error("useConfirmation requires a ConfirmationProvider");
  return requestConfirmation;
}
