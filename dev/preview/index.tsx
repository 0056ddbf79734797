/** The browser preview: the real app, with stand-ins for the device services. */
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '@/App';

import { browserServices } from './browserServices';
import { ControlPanel } from './ControlPanel';
import { scanCode } from './scanner';
import { type Switches, useSwitches } from './switches';

const PHONE_WIDTH = 400;
const WIDE_WINDOW_WIDTH = 720;

const apiUrl = useSwitches.getState().apiUrl ?? String(process.env.EXPO_PUBLIC_API_URL);

// End-to-end tests drive the simulated device through this object.
Object.assign(window, {
  device: {
    scanCode,
    setSwitches: (switches: Partial<Switches>) => useSwitches.setState(switches),
  },
});

// Created once: rendering expo-router's root again would remount every screen.
const app = <App services={browserServices} apiUrl={apiUrl} />;

function Preview(): ReactElement {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  return (
    <View style={styles.window}>
      {/* Sheets are mounted on the document's body, so they need the phone's bounds too. */}
      {isWide && (
        <style>{`body > div:not(#root) > div { width: ${PHONE_WIDTH}px } [aria-modal] { width: ${PHONE_WIDTH}px }`}</style>
      )}
      <View style={isWide ? styles.phone : styles.fullWindow}>{app}</View>
      {isWide && <ControlPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row', backgroundColor: '#3d3a4f' },
  phone: { width: PHONE_WIDTH },
  fullWindow: { flex: 1 },
});

registerRootComponent(Preview);
