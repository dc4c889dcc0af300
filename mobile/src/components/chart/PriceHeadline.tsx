import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

type Quote = { price: string; unit: string };

type Props = {
  quote: Quote;
  inverseQuote: Quote;
  isDimmed?: boolean;
  onFlip: () => void;
};

export default function PriceHeadline({
  quote,
  inverseQuote,
  isDimmed = false,
  onFlip,
}: Props) {
  return (
    <View style={styles.headline}>
      <View accessible style={styles.prices}>
        <AppText variant="caption" color="textSecondary">
          {quote.unit}
        </AppText>
        <AppText
          variant="headline"
          color={isDimmed ? 'textSecondary' : 'textPrimary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {quote.price}
        </AppText>
        <AppText variant="micro" color="textSecondary">
          {inverseQuote.price} {inverseQuote.unit}
        </AppText>
      </View>
      <IconButton icon={ArrowLeftRight} label="Flip price" onPress={onFlip} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.xs,
  },
  prices: { flex: 1 },
});
