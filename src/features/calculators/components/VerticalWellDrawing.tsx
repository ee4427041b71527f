import type { ReactElement } from 'react';
import { Line, Path, Rect } from 'react-native-svg';
import { Chart, ChartLabel } from '../../../shared/components/Chart';
import { useTheme } from '../../../shared/theme/theme';
import { DepthCallout } from './DepthCallout';
import { SURFACE_Y, SurfaceLine } from './SurfaceLine';
import type { Wellbore } from './Wellbore';

const HEIGHT = 250;
const BOTTOM_Y = 214;
const HALF_BORE = 18;
const MIN_FILL_HEIGHT = 3;

/** To scale in depth. A thin fill is drawn thick enough to see. */
export function VerticalWellDrawing({
  bottomDepthFt,
  fillHeightFt,
  deepestTagFt,
  formatDepth,
}: Wellbore): ReactElement {
  const { colors } = useTheme();
  const scaledFill = ((BOTTOM_Y - SURFACE_Y) * fillHeightFt) / bottomDepthFt;
  const fillHeight =
    fillHeightFt > 0 ? Math.max(scaledFill, MIN_FILL_HEIGHT) : 0;
  const tagY = BOTTOM_Y - fillHeight;
  const tagText = formatDepth(deepestTagFt);
  const fillText = formatDepth(fillHeightFt);
  const bottomText = formatDepth(bottomDepthFt);

  return (
    <Chart
      height={HEIGHT}
      summary={`Vertical well. ${fillText} of sand rests on the bottom at ${bottomText}. Coil tags it at ${tagText}.`}
    >
      {width => {
        const center = width / 2;
        const left = center - HALF_BORE;
        const right = center + HALF_BORE;
        return (
          <>
            <SurfaceLine width={width} />
            <Rect
              x={left}
              y={SURFACE_Y}
              width={HALF_BORE * 2}
              height={BOTTOM_Y - SURFACE_Y}
              fill={colors.accentTint}
            />
            <Rect
              x={left}
              y={tagY}
              width={HALF_BORE * 2}
              height={fillHeight}
              fill={colors.sand}
            />
            <Line
              x1={center}
              x2={center}
              y1={4}
              y2={tagY}
              stroke={colors.accentFill}
              strokeWidth={4}
            />
            <Path
              d={`M${left} ${SURFACE_Y}V${BOTTOM_Y + 2}H${right}V${SURFACE_Y}`}
              stroke={colors.text}
              strokeWidth={3}
              fill="none"
            />
            <Line
              x1={0}
              x2={left - 4}
              y1={tagY}
              y2={tagY}
              stroke={colors.accentText}
              strokeDasharray="4 3"
            />
            <DepthCallout
              x={0}
              y={tagY > SURFACE_Y + 44 ? tagY - 7 : tagY + 36}
              label="Estimated tag"
              value={tagText}
            />
            <Path
              d={`M${right + 7} ${tagY}h7V${BOTTOM_Y}h-7`}
              stroke={colors.sand}
              strokeWidth={2}
              fill="none"
            />
            <DepthCallout
              x={right + 22}
              y={Math.min(BOTTOM_Y - fillHeight / 2 + 14, BOTTOM_Y)}
              label="Sand fill"
              value={fillText}
            />
            <ChartLabel x={center} y={BOTTOM_Y + 24} anchor="middle">
              {`Bottom ${bottomText}`}
            </ChartLabel>
          </>
        );
      }}
    </Chart>
  );
}
