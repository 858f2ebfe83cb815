import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, Text } from 'react-native';

import { AppRoot } from '@/app-root';
import type { Services } from '@/services/services';

/** Imported dynamically: each module fails to load on the other kind of platform. */
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    return (await import('./browser/browser-services')).createBrowserServices();
  } else {
    return (await import('./expo-go/expo-go-services')).createExpoGoServices();
  }
}

function DevRoot(): ReactNode {
  const [content, setContent] = useState<ReactNode>(null);
  useEffect(() => {
    loadServices().then(
      (services) => setContent(<AppRoot services={services} />),
      (error: unknown) => {
        setContent(<Text>{`The dev entry failed to start. ${String(error)}`}</Text>);
        throw error;
      },
    );
  }, []);
  return content;
}

registerRootComponent(DevRoot);
