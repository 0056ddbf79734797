import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { ScannerPanel } from '@/components/ScannerPanel';
import { SearchField } from '@/components/SearchField';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ScanBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  /** Takes a scanned code, or typed text on Enter. Returns whether it was accepted. */
  onCode: (code: string) => boolean;
  startsScanning?: boolean;
}

/** A search field beside a Scan button, which opens a camera panel below them. */
export function ScanBar(props: ScanBarProps): ReactElement {
  const { query, onChangeQuery, onCode } = props;
  const { colors, tints } = useTheme();
  const [isScanning, setIsScanning] = useState(props.startsScanning ?? false);

  function submitQuery(): void {
    if (query.trim() !== '' && onCode(query.trim())) onChangeQuery('');
  }

  return (
    <VStack>
      <HStack>
        <VStack fill>
          <SearchField
            label="Name, SKU or barcode"
            placeholder="Name or code"
            value={query}
            onChange={onChangeQuery}
            onSubmit={submitQuery}
          />
        </VStack>
        <Touchable
          aria-label={isScanning ? 'Stop scanning' : 'Scan'}
          onPress={() => {
            Keyboard.dismiss();
            setIsScanning(!isScanning);
          }}
          style={[styles.button, { borderColor: colors.accent, backgroundColor: tints.accent }]}
        >
          <Icon glyph={isScanning ? X : ScanBarcode} size={18} />
          <Text variant="captionBold">{isScanning ? 'Stop' : 'Scan'}</Text>
        </Touchable>
      </HStack>
      {/* Typed text needs the space for its results and the keyboard. */}
      {isScanning && query === '' && <ScannerPanel onScan={onCode} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: HEIGHTS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
});
