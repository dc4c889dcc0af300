import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Folder from 'lucide-react-native/icons/folder';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import DiscoverScreen from '../screens/discover/DiscoverScreen';
import FoldersScreen from '../screens/folders/FoldersScreen';
import PositionsScreen from '../screens/positions/PositionsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import WalletsScreen from '../screens/wallets/WalletsScreen';
import { colors, fontFamilies, fontWeights, sizes, typography } from '../theme';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function createIconOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={icon}
        color={focused ? 'accent' : 'textSecondary'}
        size="xl"
      />
    ),
  };
}

export default function BottomTabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Positions"
        component={PositionsScreen}
        options={createIconOptions(Layers)}
      />
      <Tab.Screen
        name="Folders"
        component={FoldersScreen}
        options={createIconOptions(Folder)}
      />
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={createIconOptions(Compass)}
      />
      <Tab.Screen
        name="Wallets"
        component={WalletsScreen}
        options={createIconOptions(Wallet)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOptions(Settings)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    ...typography.micro,
    fontFamily: fontFamilies.system,
    fontWeight: fontWeights.medium,
  },
});
