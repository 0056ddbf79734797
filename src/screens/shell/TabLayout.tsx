import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { HasTabContext } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePermission } from '@/hooks/useReplica';
import { useTheme } from '@/hooks/useTheme';

const TABS = {
  index: { label: 'Home', icon: House },
  sales: { label: 'Sales', icon: ReceiptText },
  inventory: { label: 'Inventory', icon: Gem },
  customers: { label: 'Customers', icon: Users },
  purchases: { label: 'Purchases', icon: Truck },
  vendors: { label: 'Vendors', icon: Store },
  more: { label: 'More', icon: LayoutGrid },
};

type TabName = keyof typeof TABS;

const SELLER_TABS: TabName[] = ['index', 'sales', 'inventory', 'customers', 'more'];
const STOCK_TABS: TabName[] = ['index', 'inventory', 'purchases', 'vendors', 'more'];

function useTabNames(): TabName[] {
  return usePermission('sell') ? SELLER_TABS : STOCK_TABS;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, tints } = useTheme();
  const tabNames = useTabNames();
  // A list that has no tab for this role belongs to More.
  const activeName = tabNames.find((name) => name === state.routes[state.index]?.name) ?? 'more';
  const surface = {
    backgroundColor: colors.bar,
    borderColor: colors.divider,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, surface]}>
      {tabNames.map((name) => {
        const isActive = name === activeName;
        const color = isActive ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[styles.icon, { backgroundColor: isActive ? tints.accent : 'transparent' }]}
            >
              <Icon glyph={TABS[name].icon} color={color} />
            </View>
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {TABS[name].label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactElement {
  const tabNames = useTabNames();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <HasTabContext value={tabNames.some((name) => name === route.name)}>
          {children}
        </HasTabContext>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7, paddingBottom: 6 },
  icon: { width: 46, height: 30, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11 },
});
