import type { ReactElement } from 'react';
import { useState } from 'react';
import { Comparison } from '../../../shared/components/Comparison';
import { LinkButton } from '../../../shared/components/LinkButton';
import type { ConflictList } from '../viewmodels/conflictGroups';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

export function ConflictRows({
  conflicts,
}: {
  conflicts: ConflictList;
}): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = conflicts.length - rowCount;
  return (
    <>
      {conflicts.slice(0, rowCount).map((describeConflict, index) => {
        const { phone, file } = describeConflict();
        return (
          <Comparison
            key={index}
            before={{ label: 'On this phone', ...phone }}
            after={{ label: 'In the file', ...file }}
          />
        );
      })}
      {hiddenCount > 0 && (
        <LinkButton
          label={`Show more (${hiddenCount} left)`}
          icon="chevron-down"
          isAtPanelEnd
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
