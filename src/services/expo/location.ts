import * as ExpoLocation from 'expo-location';

import type { Coordinates } from '@/domain/types';

import type { Location } from '../deviceServices';

import { createPermission } from './permissions';

const MAX_FIX_AGE_MS = 5 * 60_000;

async function readCoordinates(): Promise<Coordinates | null> {
  const { granted } = await ExpoLocation.getForegroundPermissionsAsync();
  if (!granted || !(await ExpoLocation.hasServicesEnabledAsync())) return null;
  const { coords } =
    (await ExpoLocation.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
    (await ExpoLocation.getCurrentPositionAsync({
      accuracy: ExpoLocation.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: Location = {
  ...createPermission(
    ExpoLocation.getForegroundPermissionsAsync,
    ExpoLocation.requestForegroundPermissionsAsync,
  ),
  readCoordinates,
};
