/** `DeviceServices` in a browser. */
import * as indexedDb from 'idb-keyval';

import type {
  DeviceLocale,
  DevicePermission,
  DeviceServices,
  KeyValueStorage,
  Network,
  PhotoFiles,
} from '@/services/deviceServices';

import { ScannerView } from './scanner';
import { useSwitches } from './switches';

const valueStore = indexedDb.createStore('finegram-values', 'values');
const photoStore = indexedDb.createStore('finegram-photos', 'photos');
const DEMO_COORDINATES = { lat: 12.9756, lng: 77.6068 };

const storage: KeyValueStorage = {
  listKeys: () => indexedDb.keys<string>(valueStore),
  readValues: async (keys) => {
    const values = await indexedDb.getMany<string | undefined>([...keys], valueStore);
    return values.map((value) => value ?? null);
  },
  writeValues: async (entries) => {
    if (useSwitches.getState().isStorageFull) throw new Error('the isStorageFull switch is on');
    await indexedDb.setMany(entries, valueStore);
  },
  removeValues: (keys) => indexedDb.delMany([...keys], valueStore),
};

const network: Network = {
  fetch: async (request, init) => {
    if (useSwitches.getState().isOffline) throw new TypeError('the isOffline switch is on');
    return fetch(request, init);
  },
  createSocket: (url) => new WebSocket(url),
  watchConnection: (listener) => {
    const report = (): void => listener(navigator.onLine && !useSwitches.getState().isOffline);
    const controller = new AbortController();
    for (const event of ['online', 'offline'])
      addEventListener(event, report, { signal: controller.signal });
    const unsubscribe = useSwitches.subscribe((switches, previous) => {
      if (switches.isOffline !== previous.isOffline) report();
    });
    report();
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};

function createPermission(name: 'camera' | 'location'): DevicePermission {
  const getPermission: DevicePermission['getPermission'] = () =>
    Promise.resolve(useSwitches.getState()[name]);
  return {
    getPermission,
    requestPermission: () => {
      if (useSwitches.getState()[name] === 'undetermined')
        useSwitches.setState({ [name]: 'granted' });
      return getPermission();
    },
  };
}

async function readPhoto(photoId: string): Promise<Blob> {
  const photo = await indexedDb.get<Blob>(photoId, photoStore);
  if (!photo) throw new Error(`photo ${photoId} is not stored`);
  return photo;
}

const photoFiles: PhotoFiles = {
  pickPhotos: (_source, maxCount) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: true,
      });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          Array.from(input.files ?? [])
            .slice(0, maxCount)
            .map((file) => URL.createObjectURL(file)),
        );
      input.click();
    }),
  storePhoto: async (photoId, uri) =>
    indexedDb.set(photoId, await (await fetch(uri)).blob(), photoStore),
  getPhotoUri: async (photoId) => URL.createObjectURL(await readPhoto(photoId)),
  readPhoto: async (photoId) => (await indexedDb.get<Blob>(photoId, photoStore)) ?? null,
  deletePhoto: (photoId) => indexedDb.del(photoId, photoStore),
  // A page cannot clear the browser's HTTP cache.
  clearCache: () => Promise.resolve(),
};

function readLocale(): DeviceLocale {
  const parts = new Intl.NumberFormat(navigator.language).formatToParts(1234567.5);
  const findPart = (type: string): string => parts.find((part) => part.type === type)?.value ?? '';
  const currencyByRegion: Partial<Record<string, string>> = {
    IN: 'INR',
    US: 'USD',
    GB: 'GBP',
    DE: 'EUR',
  };
  return {
    languageTag: navigator.language,
    decimalSeparator: findPart('decimal'),
    groupSeparator: findPart('group'),
    currencyCode: currencyByRegion[new Intl.Locale(navigator.language).region ?? ''] ?? null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

export const browserServices: DeviceServices = {
  storage,
  secureStore: {
    readSecret: (key) => Promise.resolve(localStorage.getItem(key)),
    writeSecret: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    deleteSecret: (key) => Promise.resolve(localStorage.removeItem(key)),
  },
  locale: readLocale(),
  network,
  camera: { ...createPermission('camera'), ScannerView },
  location: {
    ...createPermission('location'),
    readCoordinates: () =>
      Promise.resolve(useSwitches.getState().location === 'granted' ? DEMO_COORDINATES : null),
  },
  photoFiles,
  sharePdf: (html) => {
    const fontStyles = document.getElementById('expo-generated-fonts')?.outerHTML ?? '';
    const page = html.replace('</head>', `<base href="${location.origin}">${fontStyles}</head>`);
    open(URL.createObjectURL(new Blob([page], { type: 'text/html;charset=utf-8' })));
    return Promise.resolve();
  },
  playHaptic: () => undefined,
  openSystemSettings: () => Promise.resolve(alert('On a phone, this opens the system settings.')),
};
