import { FlashList } from '@shopify/flash-list';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ConnectionBanner from '../../components/common/ConnectionBanner';
import EmptyState from '../../components/common/EmptyState';
import MutationErrorBanner from '../../components/common/MutationErrorBanner';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import AddWalletForm from '../../components/wallets/AddWalletForm';
import WalletCard from '../../components/wallets/WalletCard';
import WalletListHeader from '../../components/wallets/WalletListHeader';
import WalletSheet from '../../components/wallets/WalletSheet';
import { useContentPadding } from '../../hooks/common/useContentPadding';
import { useDeleteWallet } from '../../hooks/wallets/useDeleteWallet';
import { useWallets } from '../../hooks/wallets/useWallets';
import { useWalletTotals } from '../../hooks/wallets/useWalletTotals';
import { spacing } from '../../theme';

export default function WalletsScreen() {
  const contentPadding = useContentPadding();
  const walletsQuery = useWallets();
  const totalsByAddress = useWalletTotals();
  const { deletion, confirmDeletion } = useDeleteWallet();
  const [editedWalletId, setEditedWalletId] = useState<string | null>(null);
  const wallets = walletsQuery.data ?? [];
  const editedWallet = wallets.find(wallet => wallet.id === editedWalletId);

  return (
    <ScreenFrame>
      <ScreenHeader title="Wallets" />
      <ConnectionBanner
        updatedAt={walletsQuery.dataUpdatedAt}
        style={styles.banner}
      />
      <MutationErrorBanner mutation={deletion} style={styles.banner} />
      <FlashList
        data={wallets}
        keyExtractor={wallet => wallet.id}
        renderItem={({ item: wallet }) => (
          <View style={styles.item}>
            <WalletCard
              wallet={wallet}
              totals={totalsByAddress[wallet.address]}
              onPress={() => setEditedWalletId(wallet.id)}
              onDelete={() => confirmDeletion(wallet)}
            />
          </View>
        )}
        ListHeaderComponent={
          <>
            <AddWalletForm />
            {wallets.length > 0 && <WalletListHeader wallets={wallets} />}
          </>
        }
        ListEmptyComponent={
          walletsQuery.data ? (
            <EmptyState
              icon={WalletIcon}
              title="Add a wallet address to find positions."
              message="Paste several at once, one on each line. Positions held by a vault or automation contract are not found."
            />
          ) : (
            <QueryFallback query={walletsQuery} subject="wallets" />
          )
        }
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
      />
      {editedWallet && (
        <WalletSheet
          wallet={editedWallet}
          onDelete={() => confirmDeletion(editedWallet)}
          onClose={() => setEditedWalletId(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  item: { paddingBottom: spacing.sm },
});
