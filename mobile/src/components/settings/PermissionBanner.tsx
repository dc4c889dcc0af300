import BellOff from 'lucide-react-native/icons/bell-off';
import { usePushPermission } from '../../hooks/account/usePushPermission';
import Banner from '../common/Banner';

export default function PermissionBanner() {
  const { permission, enableNotifications } = usePushPermission();

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      icon={BellOff}
      message="Alerts off — enable notifications in system settings"
      onPress={enableNotifications}
    />
  );
}
