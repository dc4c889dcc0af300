import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentPadding } from '../../hooks/common/useContentPadding';
import { spacing } from '../../theme';

type Props = { children: ReactNode };

export default function ScreenScrollView({ children }: Props) {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      indicatorStyle="white"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
