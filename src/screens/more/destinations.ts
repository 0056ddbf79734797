/** The screens that a tile can open. Home and More each show a selection. */
import type { Href } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coins from 'lucide-react-native/icons/coins';
import Gem from 'lucide-react-native/icons/gem';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';

import type { IconGlyph } from '@/components/Icon';
import { hasPermission, type Permission } from '@/domain/permissions';
import type { Role } from '@/domain/types';

export interface Destination {
  label: string;
  icon: IconGlyph;
  href: Href;
  permission: Permission | null;
}

const DESTINATIONS = {
  newSale: { label: 'New sale', icon: ShoppingBag, href: '/sales/new', permission: 'sell' },
  sales: { label: 'Sales', icon: ReceiptText, href: '/sales', permission: 'sell' },
  customers: { label: 'Customers', icon: Users, href: '/customers', permission: 'sell' },
  rates: { label: 'Metal rates', icon: Coins, href: '/rates', permission: 'administer' },
  inventory: { label: 'Inventory', icon: Gem, href: '/inventory', permission: null },
  newItem: { label: 'Add piece', icon: CirclePlus, href: '/items/new', permission: 'manageStock' },
  lots: { label: 'Raw stock', icon: Layers, href: '/lots', permission: null },
  lowStock: { label: 'Low stock', icon: TrendingDown, href: '/low-stock', permission: null },
  transfers: {
    label: 'Transfers',
    icon: ArrowLeftRight,
    href: '/transfers',
    permission: 'manageStock',
  },
  counts: { label: 'Stock count', icon: ScanBarcode, href: '/counts', permission: 'manageStock' },
  purchases: { label: 'Purchases', icon: Truck, href: '/purchases', permission: 'manageStock' },
  vendors: { label: 'Vendors', icon: Store, href: '/vendors', permission: 'manageStock' },
  insights: { label: 'Insights', icon: ChartLine, href: '/insights', permission: 'administer' },
  review: { label: 'Review', icon: ClipboardCheck, href: '/review', permission: 'administer' },
  outbox: { label: 'Sync', icon: CloudUpload, href: '/outbox', permission: null },
  settings: { label: 'Settings', icon: Settings, href: '/settings', permission: null },
} satisfies Record<string, Destination>;

export type DestinationName = keyof typeof DESTINATIONS;

/** Leaves out what `role` may not open. */
export function listDestinations(names: readonly DestinationName[], role: Role): Destination[] {
  return names
    .map((name): Destination => DESTINATIONS[name])
    .filter(({ permission }) => hasPermission(role, permission));
}
