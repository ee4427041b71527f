import type { ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';
import { Chart, ChartLabel } from '../../../shared/components/Chart';
import { useTheme } from '../../../shared/theme/theme';
import { DepthCallout } from './DepthCallout';
import { SURFACE_Y, SurfaceLine } from './SurfaceLine';
import type { Wellbore } from './Wellbore';

type Props = Wellbore & { heelDepthFt: number };

const HEIGHT = 236;
const LATERAL_Y = 192;
const WELL_X = 16;
const BEND_RADIUS = 44;
const BORE = 22;
const MIN_FILL_LENGTH = 4;
const LENGTH_TO_HEEL =
  LATERAL_Y - SURFACE_Y - BEND_RADIUS + (Math.PI / 2) * BEND_RADIUS;

/** Shows the fill twice: packed at the heel, and packed against the plug. */
export function HorizontalWellDrawing({
  bottomDepthFt,
  heelDepthFt,
  fillHeightFt,
  shallowestTagFt,
  deepestTagFt,
  formatDepth,
}: Props): ReactElement {
  const { colors } = useTheme();
  const shallowestText = formatDepth(shallowestTagFt);
  const deepestText = formatDepth(deepestTagFt);

  return (
    <Chart
      height={HEIGHT}
      summary={`Horizontal well. ${formatDepth(fillHeightFt)} of sand can pack anywhere from the heel to the plug. Coil tags it between ${shallowestText} and ${deepestText}.`}
    >
      {width => {
        const heelX = WELL_X + BEND_RADIUS;
        const plugX = width - 4;
        const lateralLength = plugX - heelX;
        const path = `M${WELL_X} ${SURFACE_Y}V${LATERAL_Y - BEND_RADIUS}A${BEND_RADIUS} ${BEND_RADIUS} 0 0 0 ${heelX} ${LATERAL_Y}H${plugX}`;
        // The sections above and below the heel each have their own scale.
        const getDistance = (depthFt: number): number =>
          depthFt <= heelDepthFt
            ? (LENGTH_TO_HEEL * depthFt) / heelDepthFt
            : LENGTH_TO_HEEL +
              (lateralLength * (depthFt - heelDepthFt)) /
                (bottomDepthFt - heelDepthFt);
        const drawFill = (topFt: number, baseFt: number, opacity: number) => {
          const end = getDistance(baseFt);
          const length = Math.max(end - getDistance(topFt), MIN_FILL_LENGTH);
          return (
            <Path
              d={path}
              fill="none"
              stroke={colors.sand}
              strokeOpacity={opacity}
              strokeWidth={BORE}
              strokeDasharray={[0, Math.max(end - length, 0), length, 10_000]}
            />
          );
        };
        const shallowestY = Math.min(
          SURFACE_Y + getDistance(shallowestTagFt),
          LATERAL_Y - BORE - 8,
        );
        return (
          <>
            <SurfaceLine width={width} />
            <Path
              d={path}
              fill="none"
              stroke={colors.text}
              strokeWidth={BORE + 6}
            />
            <Path
              d={path}
              fill="none"
              stroke={colors.accentTint}
              strokeWidth={BORE}
            />
            {fillHeightFt > 0 && drawFill(shallowestTagFt, heelDepthFt, 0.6)}
            {fillHeightFt > 0 && drawFill(deepestTagFt, bottomDepthFt, 1)}
            <Line
              x1={plugX}
              x2={plugX}
              y1={LATERAL_Y - BORE / 2 - 3}
              y2={LATERAL_Y + BORE / 2 + 3}
              stroke={colors.text}
              strokeWidth={5}
            />
            <DepthCallout
              x={WELL_X + BORE + 4}
              y={Math.min(Math.max(shallowestY + 8, SURFACE_Y + 40), 120)}
              label="Shallowest tag: packed at the heel"
              value={shallowestText}
            />
            <DepthCallout
              x={width}
              y={LATERAL_Y - BORE - 2}
              anchor="end"
              label="Deepest tag: packed at the plug"
              value={deepestText}
            />
            <ChartLabel x={heelX} y={LATERAL_Y + 34} anchor="middle">
              {`Heel ${formatDepth(heelDepthFt)}`}
            </ChartLabel>
            <ChartLabel x={width} y={LATERAL_Y + 34} anchor="end">
              {`Bottom ${formatDepth(bottomDepthFt)}`}
            </ChartLabel>
          </>
        );
      }}
    </Chart>
  );
}
