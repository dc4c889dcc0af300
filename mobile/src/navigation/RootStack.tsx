import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AlertHistoryScreen from '../screens/alerts/AlertHistoryScreen';
import FolderScreen from '../screens/folders/FolderScreen';
import PositionDetailScreen from '../screens/positions/PositionDetailScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import BottomTabs from './BottomTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export default function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="PositionDetail" component={PositionDetailScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="AlertHistory" component={AlertHistoryScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
