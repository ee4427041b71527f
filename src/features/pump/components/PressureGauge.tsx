import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Path } from 'react-native-svg';
import type { GaugeStatus } from '../../../domain/pump/pressureLimit';
import { calculatePercentOfLimit } from '../../../domain/pump/pressureLimit';
import { removeFloatNoise } from '../../../domain/units/units';
import { Chart, ChartLabel } from '../../../shared/components/Chart';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NO_VALUE } from '../../../shared/formatting/Figure';
import { useTheme } from '../../../shared/theme/theme';
import { usePressureFormat } from '../viewmodels/usePressureFormat';
import { Pulse } from './Pulse';

type Props = {
  pressurePsi: number | null;
  limitPsi: number | null;
  fullScalePsi: number;
  /** Null unless the pressure and the limit are both known. */
  status: GaugeStatus | null;
};

const HEIGHT = 108;
const CENTER_Y = 106;
const RADIUS = 90;
const ARC_WIDTH = 15;
const LIMIT_LINE_REACH = 14;

const SCALE_LABEL_OFFSET = RADIUS + 13;

const STATUS_COLORS = {
  normal: { arc: 'successFill', text: 'successText' },
  nearLimit: { arc: 'warningFill', text: 'warningText' },
  overLimit: { arc: 'dangerFill', text: 'dangerText' },
  unknown: { arc: 'secondaryText', text: 'secondaryText' },
} as const;

function getPoint(
  centerX: number,
  fraction: number,
  radius: number,
): { x: number; y: number } {
  const angle = Math.PI * Math.min(fraction, 1);
  return {
    x: centerX - radius * Math.cos(angle),
    y: CENTER_Y - radius * Math.sin(angle),
  };
}

function getArcPath(centerX: number, fraction: number): string {
  const end = getPoint(centerX, fraction, RADIUS);
  return `M${centerX - RADIUS} ${CENTER_Y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

function describeStatus({ pressurePsi, limitPsi, status }: Props): string {
  if (pressurePsi === null || limitPsi === null) {
    return pressurePsi === null ? 'enter below' : 'limit unknown';
  }
  if (status === 'overLimit') {
    return 'OVER LIMIT';
  }
  // Rounded down, so that the gauge never says 90% before it turns amber.
  const percent = Math.floor(
    removeFloatNoise(calculatePercentOfLimit({ pressurePsi, limitPsi }) ?? 100),
  );
  return status === 'nearLimit'
    ? `${percent}% NEAR LIMIT`
    : `${percent}% of limit`;
}

export function PressureGauge(props: Props): ReactElement {
  const { pressurePsi, limitPsi, fullScalePsi, status } = props;
  const { colors } = useTheme();
  const { symbol, formatPressure } = usePressureFormat();
  const statusColors = STATUS_COLORS[status ?? 'unknown'];
  const pressureText =
    pressurePsi === null ? NO_VALUE : formatPressure(pressurePsi);
  const statusText = describeStatus(props);

  function drawLimitLine(centerX: number, fraction: number): ReactElement {
    const inner = getPoint(centerX, fraction, RADIUS - LIMIT_LINE_REACH);
    const outer = getPoint(centerX, fraction, RADIUS + LIMIT_LINE_REACH);
    return (
      <Line
        x1={inner.x}
        y1={inner.y}
        x2={outer.x}
        y2={outer.y}
        stroke={colors.text}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    );
  }

  return (
    <View>
      <Pulse isActive={status === 'overLimit'}>
        <Chart
          height={HEIGHT}
          summary={`Pressure gauge: ${pressureText} ${symbol}, ${statusText}`}
        >
          {width => {
            const centerX = width / 2;
            const arc = { fill: 'none', strokeWidth: ARC_WIDTH };
            return (
              <>
                <Path
                  d={getArcPath(centerX, 1)}
                  stroke={colors.track}
                  {...arc}
                />
                {pressurePsi !== null && pressurePsi > 0 && (
                  <Path
                    testID="gauge arc"
                    d={getArcPath(centerX, pressurePsi / fullScalePsi)}
                    stroke={colors[statusColors.arc]}
                    {...arc}
                  />
                )}
                {limitPsi !== null &&
                  drawLimitLine(centerX, limitPsi / fullScalePsi)}
                <ChartLabel
                  x={centerX - SCALE_LABEL_OFFSET}
                  y={CENTER_Y}
                  anchor="end"
                >
                  0
                </ChartLabel>
                <ChartLabel x={centerX + SCALE_LABEL_OFFSET} y={CENTER_Y}>
                  {formatPressure(fullScalePsi)}
                </ChartLabel>
              </>
            );
          }}
        </Chart>
      </Pulse>
      <View aria-hidden style={styles.readout}>
        <ThemedText
          variant="mainFigure"
          shrinksToFit
          maxFontSizeMultiplier={1}
          style={styles.pressure}
        >
          {pressureText}
        </ThemedText>
        <ThemedText
          variant="label"
          color={statusColors.text}
          maxFontSizeMultiplier={1}
        >
          {`${symbol} · ${statusText}`}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
  },
  pressure: { fontSize: 33 },
});
