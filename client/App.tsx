import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { fontAssets } from "@/constants";
import type { AppAdapters } from "@/lib/device/adapters";
import { AppShell } from "@/navigation/AppShell";
import { createAppStore } from "@/store/createAppStore";
import { restoreSession } from "@/store/session/sessionThunks";
import { subscribeToDeviceEvents } from "@/store/sync/syncTriggers";

interface AppProps {
  adapters: AppAdapters;
}

export function App({ adapters }: AppProps) {
  const [store] = useState(() => createAppStore(adapters));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    const unsubscribe = store.dispatch(subscribeToDeviceEvents());
    void store.dispatch(restoreSession());
    return unsubscribe;
  }, [store]);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <StoreProvider store={store}>
      <SafeAreaProvider>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>
            <AppShell onError={adapters.crashReporter.reportError} />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </StoreProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
