import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { keepForOffline } from '@/platform/document';
import { discardCachedFiles } from '@/platform/files';
import { language } from '@/platform/i18n';
import { clearNotifications } from '@/platform/notifications';
import { useObservable } from '@/platform/observable';
import { useOnMount } from '@/platform/on-mount';
import { startSession } from '@/platform/session';
import { ToastHost, useColors } from '@/ui';

export default function RootLayout(): ReactElement {
  const shownLanguage = useObservable(language);
  useOnMount(() => {
    startSession(() => Promise.all([clearNotifications(), Promise.resolve().then(discardCachedFiles)]));
    discardCachedFiles();
    keepForOffline();
  });
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: useColors().ground }}>
      <StatusBar style="auto" />
      <KeyboardAvoidingView key={shownLanguage} behavior="padding" style={{ flex: 1 }}>
        <Slot />
        <ToastHost />
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
