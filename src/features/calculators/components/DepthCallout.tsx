import type { ReactElement } from 'react';
import { ChartLabel } from '../../../shared/components/Chart';

type Props = {
  x: number;
  /** The baseline of the value. The label sits above it. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  label: string;
  value: string;
};

export function DepthCallout({
  x,
  y,
  anchor,
  label,
  value,
}: Props): ReactElement {
  return (
    <>
      <ChartLabel x={x} y={y - 18} anchor={anchor}>
        {label}
      </ChartLabel>
      <ChartLabel x={x} y={y} anchor={anchor} size={16} color="text" isBold>
        {value}
      </ChartLabel>
    </>
  );
}
