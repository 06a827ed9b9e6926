import type { Account } from "@/domain/entities";
import { selectAccount } from "@/store/session/sessionSlice";

import { useAppSelector } from "./useAppStore";

/** For screens behind the sign-in gate, which unmounts them when the account is cleared. */
export function useAccount(): Account {
  const account = useAppSelector(selectAccount);
  if (!account) throw new Error("session.account is null: useAccount requires a signed-in user");
  return account;
}
