import {
  getPositionPage,
  isHiddenPosition,
  type Position,
} from '@rangebell/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Button from '../common/Button';
import AddToFolderSheet from '../folders/AddToFolderSheet';

type Props = { position: Position };

export default function PositionActions({ position }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { siteName, url } = getPositionPage(position);
  return (
    <View style={styles.actions}>
      {!isHiddenPosition(position) && (
        <Button
          title="Add to folder"
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
      )}
      <Button
        title={`Open in ${siteName}`}
        variant="secondary"
        icon={ExternalLink}
        onPress={() => Linking.openURL(url)}
        style={styles.button}
      />
      {isSheetOpen && (
        <AddToFolderSheet
          positionId={position.id}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
