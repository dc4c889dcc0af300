import { useNavigation } from '@react-navigation/native';
import { useExportPositions } from '../../hooks/positions/useExportPositions';
import { useDeleteMyData } from '../../hooks/settings/useDeleteMyData';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import MutationErrorBanner from '../common/MutationErrorBanner';
import ActionRow from './ActionRow';

export default function DataSettingsCard() {
  const navigation = useNavigation();
  const csvExport = useExportPositions();
  const { deletion, confirmDeletion } = useDeleteMyData();

  return (
    <>
      <MutationErrorBanner mutation={csvExport} />
      <MutationErrorBanner mutation={deletion} />
      <ListCard>
        <ActionRow
          title="Export positions"
          value="CSV"
          isPending={csvExport.isPending}
          onPress={csvExport.mutate}
        />
        <ListRow
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ActionRow
          title="Delete my data"
          titleColor="danger"
          trailing={null}
          isPending={deletion.isPending}
          onPress={confirmDeletion}
        />
      </ListCard>
    </>
  );
}
