/** Stands in for the camera: `scanCode` reports a code to whichever scanner is on screen. */
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScannerViewProps } from '@/services/deviceServices';

const listeners = new Set<(code: string) => void>();
const BAR_WIDTHS = [3, 1, 2, 1, 4, 1, 1, 3, 2, 1, 1, 2, 4, 1, 2, 3, 1, 1, 2, 1, 3, 2, 1, 4];

/** Returns whether a scanner was open. */
export function scanCode(code: string): boolean {
  listeners.forEach((listener) => listener(code));
  return listeners.size > 0;
}

export function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  useEffect(() => {
    listeners.add(onScan);
    return () => void listeners.delete(onScan);
  }, [onScan]);
  return (
    <View style={[styles.view, { backgroundColor: isTorchOn ? '#4a4358' : '#221c33' }]}>
      {BAR_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.bar, { width }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    gap: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { height: 44, backgroundColor: '#ffffff66' },
});
