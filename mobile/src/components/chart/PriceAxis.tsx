import type { ChartView } from '@rangebell/core';
import { last, orderBy } from 'es-toolkit';
import { Fragment } from 'react';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import AppText from '../common/AppText';

type Props = { guides: ChartView['guides'] };

/** Flexible spacers put each label beside its guide, so that close labels stack instead of overlapping. */
export default function PriceAxis({ guides }: Props) {
  const descendingGuides = orderBy(guides, ['y'], ['desc']);
  return (
    <View>
      {descendingGuides.map((guide, index) => (
        <Fragment key={guide.y}>
          <View
            style={{
              flexGrow: (descendingGuides[index - 1]?.y ?? 1) - guide.y,
            }}
          />
          <AppText
            variant="micro"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {guide.label}
          </AppText>
        </Fragment>
      ))}
      <View style={{ flexGrow: last(descendingGuides)?.y }} />
    </View>
  );
}
