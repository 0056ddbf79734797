import type { CSSProperties, ReactElement } from 'react';

import { scanCode } from './scanner';
import { type Switches, useSwitches } from './switches';

const PANEL_STYLE: CSSProperties = {
  display: 'grid',
  gap: 12,
  alignContent: 'start',
  padding: 24,
  width: 240,
  color: '#f3efff',
  font: '14px system-ui',
};

/** The switches of the simulated device, beside the phone in a wide window. */
export function ControlPanel(): ReactElement {
  const switches = useSwitches();
  const toggles: [string, boolean, (isOn: boolean) => Partial<Switches>][] = [
    ['Airplane mode', switches.isOffline, (isOffline) => ({ isOffline })],
    ['Storage full', switches.isStorageFull, (isStorageFull) => ({ isStorageFull })],
    [
      'Camera denied',
      switches.camera === 'denied',
      (isOn) => ({ camera: isOn ? 'denied' : 'granted' }),
    ],
    [
      'Location denied',
      switches.location === 'denied',
      (isOn) => ({ location: isOn ? 'denied' : 'granted' }),
    ],
  ];
  return (
    <div style={PANEL_STYLE}>
      <strong>Simulated device</strong>
      {toggles.map(([label, isOn, createChange]) => (
        <label key={label}>
          <input
            type="checkbox"
            checked={isOn}
            onChange={() => useSwitches.setState(createChange(!isOn))}
          />{' '}
          {label}
        </label>
      ))}
      <input
        placeholder="Barcode to scan, then Enter"
        onKeyDown={({ key, currentTarget }) => {
          if (key === 'Enter' && !scanCode(currentTarget.value))
            alert('Open a scanner in the app first.');
        }}
      />
      <span>
        Sign in as owner@, sales@ or stock@example.com. The code is printed in the terminal.
      </span>
    </div>
  );
}
