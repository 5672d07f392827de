import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { SystemDateField } from '@/components/shared/SystemDateField';
import type { Device } from '@/hooks/useDevice';
import { shareFile } from '@/services/sharing';
import { BrowserDateField } from './BrowserDateField';
import { download } from './download';
import { createFakeStore } from './fakeStore';
import { fillEmptyLibrary } from './sample';

const isBrowser = Platform.OS === 'web';
const switches = new URLSearchParams(isBrowser ? window.location.search : '');

const billing = createFakeStore(AsyncStorage, { fault: () => switches.get('store'), now: () => Date.now() });
const device: Device = isBrowser
  ? { shareFile: download, DateField: BrowserDateField }
  : { shareFile, DateField: SystemDateField };

const [, calculations, lines] = /^(\d+)x(\d+)$/.exec(switches.get('sample') ?? '') ?? [];

function DevApp(): ReactNode {
  const [isReady, setReady] = useState(!calculations);
  useEffect(() => {
    if (calculations)
      void fillEmptyLibrary(AsyncStorage, Number(calculations), Number(lines)).finally(() => setReady(true));
  }, []);
  return isReady && createElement(App, { billing, ...device });
}

registerRootComponent(DevApp);
