import type { ChartPoint, ChartView } from '@rangebell/core';
import { line } from 'd3-shape';
import { last } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import {
  colors,
  opacities,
  sizes,
  typography,
  type ColorName,
} from '../../theme';

type Props = { view: ChartView; markerColor: ColorName };

const MARKER_RADIUS = 3.5;
const GUIDE_DASH_PATTERN = [3, 3];

/** Centers the outermost guides on the axis labels beside them. */
const VERTICAL_INSET = typography.micro.lineHeight / 2;

function toPlotY(fraction: number): number {
  return VERTICAL_INSET + (1 - fraction) * (sizes.chart - 2 * VERTICAL_INSET);
}

export default function PricePlot({ view, markerColor }: Props) {
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(0, width - MARKER_RADIUS);
  const buildPath = line<ChartPoint>(
    point => point.x * plotWidth,
    point => toPlotY(point.y),
  );
  const { band, guides, segments } = view;
  const endPoint = last(segments.flat());

  return (
    <View
      style={styles.plot}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={sizes.chart}>
        {band && (
          <Rect
            y={toPlotY(band.top)}
            width={plotWidth}
            height={toPlotY(band.bottom) - toPlotY(band.top)}
            fill={colors.successFill}
          />
        )}
        {guides.map(guide => (
          <Line
            key={guide.y}
            x2={plotWidth}
            y1={toPlotY(guide.y)}
            y2={toPlotY(guide.y)}
            stroke={guide.isBound ? colors.success : colors.textTertiary}
            strokeOpacity={opacities.disabled}
            strokeDasharray={GUIDE_DASH_PATTERN}
          />
        ))}
        <Path
          testID="price-line"
          d={segments.map(segment => buildPath(segment)).join('')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={sizes.indicator}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {endPoint && (
          <Circle
            cx={plotWidth}
            cy={toPlotY(endPoint.y)}
            r={MARKER_RADIUS}
            fill={colors[markerColor]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { flex: 1 } });
