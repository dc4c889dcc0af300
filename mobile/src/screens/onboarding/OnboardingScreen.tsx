import { NETWORK_IDS } from '@rangebell/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Radar from 'lucide-react-native/icons/radar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import RetryCard from '../../components/common/RetryCard';
import ScreenFrame from '../../components/common/ScreenFrame';
import BrandMark from '../../components/onboarding/BrandMark';
import FeatureRow from '../../components/onboarding/FeatureRow';
import { useOnboarding } from '../../hooks/account/useOnboarding';
import { spacing } from '../../theme';

type Props = { createAccount: () => Promise<void> };

export default function OnboardingScreen({ createAccount }: Props) {
  const insets = useSafeAreaInsets();
  const { state, startOnboarding } = useOnboarding(createAccount);

  return (
    <ScreenFrame>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.topSpacer} />
        <BrandMark />
        <View style={styles.titles}>
          <AppText role="heading" variant="brand">
            Rangebell
          </AppText>
          <AppText variant="section" weight="regular" color="textSecondary">
            Know when your liquidity stops earning.
          </AppText>
        </View>
        <FeatureRow
          icon={ShieldCheck}
          title="Read-only"
          description="No wallet connection, seed phrase or signature. Ever."
        />
        <FeatureRow
          icon={Radar}
          title="Finds positions for you"
          description={`Uniswap, Aerodrome and PancakeSwap, across ${NETWORK_IDS.length} networks.`}
        />
        <FeatureRow
          icon={BellRing}
          title="Tells you when it matters"
          description="A push when a position leaves its range, and one when it returns."
        />
        <View style={styles.bottomSpacer} />
      </ScrollView>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {state.status === 'failed' ? (
          <RetryCard
            title={state.title}
            message={state.message}
            onRetry={startOnboarding}
          />
        ) : (
          <>
            <Button
              title="Get started"
              isLoading={state.status === 'pending'}
              onPress={startOnboarding}
            />
            <AppText variant="caption" color="textSecondary" align="center">
              {state.status === 'pending'
                ? 'Setting up your anonymous account…'
                : 'Next, iOS asks whether to allow notifications.'}
            </AppText>
          </>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.xl },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  titles: { gap: spacing.sm, marginBottom: spacing.sm },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
});
