import { useToast } from "@/components";
import { describeError } from "@/lib/api/errorMessages";

/** The returned function shows a thrown value or a Failure in the user's words. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ tone: "danger", message: describeError(error) });
}
