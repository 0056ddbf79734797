/** `DeviceServices` on a real phone. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import type { DeviceLocale, DeviceServices, KeyValueStorage } from '../deviceServices';

import { camera } from './camera';
import { location } from './location';
import { photoFiles } from './photoFiles';
import { sharePdf } from './sharePdf';

// async-storage refuses an empty list of keys.
const storage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  readValues: async (keys) => {
    const values = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => values.get(key) ?? null);
  },
  writeValues: async (entries) => {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeValues: async (keys) => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

/** By default an iOS backup would carry the session token to another phone. */
const SECRET_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

function readLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupSeparator: locale.digitGroupingSeparator ?? ',',
    currencyCode: locale.currencyCode,
    timeZone: calendar.timeZone ?? 'UTC',
  };
}

export function createExpoServices(): DeviceServices {
  // The default reachability probe calls a third party; each sync already probes the server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    storage,
    secureStore: {
      readSecret: (key) => SecureStore.getItemAsync(key),
      writeSecret: (key, value) => SecureStore.setItemAsync(key, value, SECRET_OPTIONS),
      deleteSecret: (key) => SecureStore.deleteItemAsync(key),
    },
    locale: readLocale(),
    network: {
      fetch: (request, init) => fetch(request, init),
      createSocket: (url) => new WebSocket(url),
      watchConnection: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    camera,
    location,
    photoFiles,
    sharePdf,
    playHaptic: (outcome) => {
      const { Success, Error } = NotificationFeedbackType;
      void notificationAsync(outcome === 'success' ? Success : Error);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
