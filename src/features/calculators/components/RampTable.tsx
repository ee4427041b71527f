import type { ReactElement } from 'react';
import { useState } from 'react';
import { LinkButton } from '../../../shared/components/LinkButton';
import type { TableColumn } from './DataTable';
import { DataTable } from './DataTable';

export type Ramp = {
  columns: TableColumn[];
  stepCount: number;
  /** The cells of each step from `startIndex` on. The last step is the target. */
  listCells(startIndex: number): string[][];
};

/** Covers a usual stage: 3.25 ppa in the auger's steps, 6 ppa in the slurry's. */
const COLLAPSED_ROW_COUNT = 13;

/**
 * A ramp can have 120 steps, all of which change on a keystroke. A long one
 * shows the steps nearest its target, and all of them only until the next edit.
 */
export function RampTable({ ramp }: { ramp: Ramp }): ReactElement {
  const { columns, stepCount, listCells } = ramp;
  // Every edit makes a new ramp, which is then no longer the expanded one.
  const [expandedRamp, setExpandedRamp] = useState<Ramp | null>(null);
  const isExpanded = ramp === expandedRamp;
  const startIndex = isExpanded
    ? 0
    : Math.max(stepCount - COLLAPSED_ROW_COUNT, 0);
  const rows = listCells(startIndex).map((cells, index) => ({
    cells,
    isHighlighted: startIndex + index === stepCount - 1,
  }));
  return (
    <>
      <DataTable columns={columns} rows={rows} />
      {stepCount > COLLAPSED_ROW_COUNT && (
        <LinkButton
          label={
            isExpanded ? 'Show fewer steps' : `Show all ${stepCount} steps`
          }
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          isAtPanelEnd
          onPress={() => setExpandedRamp(isExpanded ? null : ramp)}
        />
      )}
    </>
  );
}
