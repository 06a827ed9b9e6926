import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Provider as StoreProvider } from "react-redux";

import { App } from "@/App";
import { navigationRef } from "@/navigation/navigationRef";
import type { AppRouteParams } from "@/navigation/routes";
import type { AppStore } from "@/store/createAppStore";

import { storeTestSession, type TestStoreOptions } from "../device/startTestStore";

/** Mounts the whole app, and resolves once its first screen shows. */
export async function renderApp<Options extends TestStoreOptions>(options: Options) {
  const adapters: Options["adapters"] = options.adapters;
  await storeTestSession(options);
  render(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { timeout: 10_000 });
  const store: AppStore = screen.UNSAFE_getByType(StoreProvider).props.store;

  async function navigate<Name extends keyof AppRouteParams>(
    name: Name,
    params?: AppRouteParams[Name],
  ) {
    await act(async () => navigationRef.dispatch({ type: "NAVIGATE", payload: { name, params } }));
  }

  return { store, adapters, navigate };
}
