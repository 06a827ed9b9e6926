import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Account } from "@/domain/entities";

interface SessionState {
  status: "restoring" | "signed_out" | "signed_in" | "failed";
  account: Account | null;
  /** The server refused the token. Entry continues; sync waits for a new sign-in. */
  isExpired: boolean;
}

const initialState: SessionState = { status: "restoring", account: null, isExpired: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Account>): SessionState => ({
      status: "signed_in",
      account: action.payload,
      isExpired: false,
    }),
    sessionEnded: (): SessionState => ({ ...initialState, status: "signed_out" }),
    sessionRestoreFailed: (): SessionState => ({ ...initialState, status: "failed" }),
    sessionExpired(state) {
      state.isExpired = true;
    },
    /** A 401 for the previous token can arrive after a new sign-in. */
    tokenAccepted(state) {
      state.isExpired = false;
    },
    accountChanged(state, action: PayloadAction<Account>) {
      state.account = action.payload;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectAccount: (state) => state.account,
    selectIsAuthor: (state) => state.account?.role === "author",
    selectIsSessionExpired: (state) => state.isExpired,
  },
});

export const {
  sessionStarted,
  sessionEnded,
  sessionRestoreFailed,
  sessionExpired,
  tokenAccepted,
  accountChanged,
} = sessionSlice.actions;
export const { selectSessionStatus, selectAccount, selectIsAuthor, selectIsSessionExpired } =
  sessionSlice.selectors;
