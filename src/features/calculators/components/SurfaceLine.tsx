import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { ChartLabel } from '../../../shared/components/Chart';
import { useTheme } from '../../../shared/theme/theme';

export const SURFACE_Y = 20;

/** The ground level of a well drawing. */
export function SurfaceLine({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Line
        x1={0}
        x2={width}
        y1={SURFACE_Y}
        y2={SURFACE_Y}
        stroke={colors.track}
        strokeWidth={2}
      />
      <ChartLabel x={width} y={SURFACE_Y - 7} anchor="end">
        Surface
      </ChartLabel>
    </>
  );
}
