import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Circle, Line, Path, Svg, Text as SvgText } from 'react-native-svg';

import { colors, sizes, spacing, typography } from '@/constants/theme';
import { useScoreDisplay } from '@/hooks/use-score-display';
import { formatDate } from '@/lib/dates/local-date';
import { computeChartGeometry, type ScoredAttempt } from '@/lib/history/chart-geometry';
import { formatScore } from '@/lib/results/format-score';

const CHART_HEIGHT = 170;
const LABEL_PROPS = {
  fill: colors.muted,
  fontFamily: typography.caption.fontFamily,
  fontSize: typography.caption.fontSize,
};

/** A line chart as wide as a screen's content. The best attempt is amber, and `selectedId` has a halo. */
export function ProgressChart({
  attempts,
  selectedId,
}: {
  attempts: readonly ScoredAttempt[];
  selectedId: string;
}) {
  const { t } = useTranslation('history');
  const display = useScoreDisplay();
  const width = Math.min(useWindowDimensions().width, sizes.columnWidth) - 2 * spacing.lg;
  const size = { width, height: CHART_HEIGHT };
  const { bounds, points, ticks, linePath, areaPath } = computeChartGeometry(
    attempts,
    display.loadUnit,
    size,
  );
  const endPoints = [...points.slice(0, 1), ...points.slice(-1)];
  const [first, last] = endPoints.map(({ attempt }) => formatScore(attempt.score, display));
  return (
    <View
      accessible
      role="img"
      aria-label={t('detail.chartLabel', { attemptCount: points.length, first, last })}
    >
      <Svg {...size}>
        <Path d={areaPath} fill={colors.accentTint} />
        {ticks.map(({ y, label }) => (
          <Fragment key={label}>
            <Line
              x1={bounds.left}
              x2={bounds.right}
              y1={y}
              y2={y}
              stroke={colors.border}
              strokeDasharray="3 4"
            />
            <SvgText {...LABEL_PROPS} x={bounds.left - spacing.md} y={y + spacing.xs} textAnchor="end">
              {label}
            </SvgText>
          </Fragment>
        ))}
        <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
        {points.map(({ x, y, attempt: { result, isBest } }) => (
          <Fragment key={result.id}>
            {result.id === selectedId && (
              <Circle
                cx={x}
                cy={y}
                r={10}
                fill={isBest ? colors.amberTintBorder : colors.accentTintBorder}
                opacity={0.6}
              />
            )}
            <Circle
              cx={x}
              cy={y}
              r={isBest ? 6 : 3.5}
              fill={isBest ? colors.amberMarker : colors.screen}
              stroke={isBest ? colors.screen : colors.accent}
              strokeWidth={2}
            />
          </Fragment>
        ))}
        {endPoints.map(({ x, attempt }, index) => (
          <SvgText
            key={index}
            {...LABEL_PROPS}
            x={x}
            y={CHART_HEIGHT - spacing.sm}
            textAnchor={index === 0 ? 'start' : 'end'}
          >
            {formatDate(attempt.result.localDate, 'medium', display.language)}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
