import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPin from 'lucide-react-native/icons/map-pin';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Badge } from '@/components/Badge';
import { RowGroup, Section } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';
import { listOptions } from '@/domain/labels';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { useFormatter } from '@/hooks/useFormatter';
import { useRuntime } from '@/hooks/useRuntime';
import { useSyncState, useWorkspace } from '@/hooks/useWorkspace';
import { BranchSwitcher } from '@/screens/more/BranchSwitcher';
import type { PermissionState } from '@/services/deviceServices';
import { showError } from '@/stores/feedback';
import type { ThemePreference } from '@/stores/preferences';

const THEME_LABELS: Record<ThemePreference, string> = {
  system: 'Same as the phone',
  light: 'Light',
  dark: 'Dark',
};

const LOCATION_CAPTIONS: Record<PermissionState, string> = {
  granted: 'Stock moves and counts record where they happened',
  undetermined: 'Tap to record where stock is moved or counted',
  denied: "Tap to allow it in the phone's settings",
};

function ThemeRow(): ReactElement {
  const { preferences } = useRuntime();
  const theme = useStore(preferences.store, (state) => state.theme);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title="Theme"
        subtitle={THEME_LABELS[theme]}
        leading={<IconTile icon={SunMoon} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Theme"
          options={listOptions(THEME_LABELS)}
          value={theme}
          onSelect={(selectedTheme) => void preferences.setTheme(selectedTheme).catch(showError)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function LocationRow(): ReactElement {
  const { services } = useRuntime();
  const workspace = useWorkspace();
  const { state, requestPermission } = useDevicePermission('location');
  // Once the user has answered, only the system settings can change the answer.
  const [changePermission] = useAsyncAction(async () => {
    if (state !== 'undetermined') await services.openSystemSettings();
    else if ((await requestPermission()) === 'granted') void workspace.refreshCoordinates();
  });
  const isGranted = state === 'granted';
  return (
    <Row
      title="Location"
      subtitle={state && LOCATION_CAPTIONS[state]}
      leading={<IconTile icon={MapPin} />}
      detail={
        state && <Badge tone={isGranted ? 'positive' : 'muted'} label={isGranted ? 'On' : 'Off'} />
      }
      onPress={changePermission}
    />
  );
}

function OutboxRow(): ReactElement {
  const formatter = useFormatter();
  const pendingCount = useSyncState((state) => state.pendingEntries.length);
  const rejectedCount = useSyncState((state) => state.rejectedEntries.length);
  const captions = [
    pendingCount > 0 && `${formatter.formatCount(pendingCount, 'change')} waiting`,
    rejectedCount > 0 && `${formatter.formatNumber(rejectedCount)} not saved`,
  ].filter(Boolean);
  return (
    <Row
      title="Waiting to sync"
      subtitle={captions.join(' · ') || 'Nothing is waiting'}
      leading={<IconTile icon={CloudUpload} tone={captions.length > 0 ? 'warning' : 'accent'} />}
      onPress={() => router.push('/outbox')}
    />
  );
}

export function DeviceSection(): ReactElement {
  return (
    <Section title="This phone">
      <RowGroup>
        <BranchSwitcher />
        <ThemeRow />
        <LocationRow />
        <OutboxRow />
      </RowGroup>
    </Section>
  );
}
