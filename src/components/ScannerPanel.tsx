import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { showError } from '@/stores/feedback';

import { Banner } from './Banner';
import { IconButton } from './Button';

/** A code counts as scanned again only after it has been out of view for this long. */
const RESCAN_INTERVAL_MS = 1500;

/** `message` says what the camera would do here. */
export function CameraDeniedPrompt({ message }: { message: string }): ReactElement {
  const { services } = useRuntime();
  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      title="Camera is off."
      message={message}
      onPress={() => void services.openSystemSettings().catch(showError)}
    />
  );
}

interface ScannerPanelProps {
  /** Returns whether the code was accepted, which picks the haptic feedback. */
  onScan: (code: string) => boolean;
}

/** A camera panel that keeps scanning for as long as it is mounted. */
export function ScannerPanel({ onScan }: ScannerPanelProps): ReactElement {
  const { camera, playHaptic } = useRuntime().services;
  const { colors } = useTheme();
  const { state, requestPermission } = useDevicePermission('camera');
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenAt = useRef(new Map<string, number>());

  const askForCamera = useEffectEvent(() => void requestPermission().catch(showError));
  useEffect(() => {
    if (state === 'undetermined') askForCamera();
  }, [state]);

  function handleScan(code: string): void {
    const isRepeat = Date.now() - (lastSeenAt.current.get(code) ?? 0) < RESCAN_INTERVAL_MS;
    lastSeenAt.current.set(code, Date.now());
    if (!isRepeat) playHaptic(onScan(code) ? 'success' : 'error');
  }

  if (state === 'denied')
    return <CameraDeniedPrompt message="Type the code, or open Settings to allow scanning." />;
  return (
    <View
      aria-label="Barcode scanner"
      style={[styles.panel, { backgroundColor: colors.camera, borderColor: colors.border }]}
    >
      {state === 'granted' && isFocused && (
        <camera.ScannerView isTorchOn={isTorchOn} onScan={handleScan} />
      )}
      <View style={[styles.viewfinder, { borderColor: colors.goldFill }]} />
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          variant="plain"
          color="onPrimary"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: 150,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  viewfinder: {
    width: '62%',
    height: 84,
    borderWidth: 2,
    borderRadius: RADII.field,
    pointerEvents: 'none',
  },
  torch: {
    position: 'absolute',
    top: SPACING.inline,
    right: SPACING.inline,
    borderRadius: RADII.round,
    backgroundColor: '#00000073',
  },
});
