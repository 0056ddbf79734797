import { useEffect } from 'react';

import type {
  DeviceLocale,
  DeviceServices,
  PermissionState,
  ScannerViewProps,
} from '@/services/deviceServices';

import { createTestPage } from './builders';
import { MemoryStorage } from './memoryStorage';

export const INDIAN_LOCALE: DeviceLocale = {
  languageTag: 'en-IN',
  decimalSeparator: '.',
  groupSeparator: ',',
  currencyCode: 'INR',
  timeZone: 'Asia/Kolkata',
};

export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupSeparator: '.',
  currencyCode: 'EUR',
  timeZone: 'Europe/Berlin',
};

/** Responses by "METHOD /path". A handler returns a body, or a `Response` for an error. */
export type TestRoutes = Record<string, (request: Request) => unknown>;

export interface TestDeviceOptions {
  locale?: DeviceLocale;
  camera?: PermissionState;
  location?: PermissionState;
  /** With routes the device is online; a request without a handler is never answered. */
  routes?: TestRoutes;
}

export function createErrorResponse(status: number, code: string, message: string) {
  return new Response(JSON.stringify({ code, message }), { status });
}

async function answerRequest(routes: TestRoutes | undefined, request: Request): Promise<Response> {
  if (!routes) throw new TypeError('the test device is offline');
  const handlers: TestRoutes = { 'GET /sync': () => createTestPage(), ...routes };
  const handler = handlers[`${request.method} ${new URL(request.url).pathname}`];
  const answer = await (handler ? handler(request) : new Promise(() => undefined));
  return answer instanceof Response ? answer : new Response(JSON.stringify(answer));
}

function createPermission(initialState: PermissionState) {
  let state = initialState;
  return {
    getPermission: async () => state,
    requestPermission: async () => (state = state === 'denied' ? 'denied' : 'granted'),
  };
}

export function createTestDevice(options: TestDeviceOptions = {}) {
  const { locale = INDIAN_LOCALE, camera = 'granted', location = 'denied', routes } = options;
  const secrets = new Map<string, string>();
  const scanListeners = new Set<(code: string) => void>();

  function ScannerView({ onScan }: ScannerViewProps) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    return null;
  }

  const services = {
    storage: new MemoryStorage(),
    secureStore: {
      readSecret: async (key) => secrets.get(key) ?? null,
      writeSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
    locale,
    network: {
      fetch: (request) => answerRequest(routes, request),
      createSocket: () => ({ send: jest.fn(), close: jest.fn() }) as unknown as WebSocket,
      watchConnection: (listener) => {
        listener(routes !== undefined);
        return () => undefined;
      },
    },
    camera: { ...createPermission(camera), ScannerView },
    location: {
      ...createPermission(location),
      readCoordinates: async () => (location === 'granted' ? { lat: 12.5, lng: 77.5 } : null),
    },
    photoFiles: {
      pickPhotos: jest.fn(async () => ['file:/picked.jpg']),
      storePhoto: jest.fn(async () => undefined),
      getPhotoUri: async (photoId) => `file:/photos/${photoId}.jpg`,
      readPhoto: async () => new Blob(['photo']),
      deletePhoto: jest.fn(async () => undefined),
      clearCache: jest.fn(async () => undefined),
    },
    sharePdf: jest.fn(async (_html: string, _fileName: string) => undefined),
    playHaptic: jest.fn(),
    openSystemSettings: jest.fn(async () => undefined),
  } satisfies DeviceServices;

  return { services, scanListeners };
}
