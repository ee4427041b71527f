import type { ReactElement } from 'react';
import { formatDate, formatDateRange } from '../../../domain/dates/dateLabels';
import type {
  RestoreChoices,
  RestorePreview,
} from '../../../domain/files/restore/restorePlan';
import { FigureRows } from '../../../shared/components/FigureRows';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import {
  listConflictGroups,
  listDayLogConflicts,
} from '../viewmodels/conflictGroups';
import { ConflictRows } from './ConflictRows';

type Props = {
  preview: RestorePreview;
  choices: RestoreChoices;
  onChangeChoices: (choices: RestoreChoices) => void;
};

const SOURCE_SEGMENTS = [
  { value: 'phone', label: 'Keep this phone’s' },
  { value: 'file', label: 'Use the file’s' },
] as const;

const MAX_LISTED_DATE_COUNT = 10;

/** Names the dates, since a day that was deleted after the export comes back. */
function describeAddedDates({ dayLogs }: RestorePreview): string {
  const dates = dayLogs.additions.map(({ date }) => date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (from === undefined || to === undefined) {
    return '';
  }
  return dates.length > MAX_LISTED_DATE_COUNT
    ? `Adds days within ${formatDateRange({ from, to })}. `
    : `Adds ${dates.map(date => formatDate(date, 'year')).join('; ')}. `;
}

export function RestoreReview({
  preview,
  choices,
  onChangeChoices,
}: Props): ReactElement {
  const numberFormat = useNumberFormat();
  const { blockedConflicts } = preview.dayLogs;
  const additions = [
    { label: 'Days', count: preview.dayLogs.additions.length },
    { label: 'Templates', count: preview.templates.additions.length },
    { label: 'Pump profiles', count: preview.pumpProfiles.additions.length },
    { label: 'Presets', count: preview.presets.additions.length },
  ];
  return (
    <>
      <Panel title="Will be added" icon="plus-circle">
        <FigureRows
          figures={additions.map(({ label, count }) => ({
            label,
            text: numberFormat.formatFixed(count, 0),
            unit: '',
          }))}
        />
        <Notice
          message={`${describeAddedDates(preview)}Anything that is only on this phone stays.`}
        />
      </Panel>
      {listConflictGroups(preview, numberFormat).map(
        ({ choice, title, conflicts }) => (
          <Panel
            key={choice}
            title={`${title} that differ`}
            icon="git-pull-request"
          >
            <SegmentedControl
              label={`${title} that differ`}
              segments={SOURCE_SEGMENTS.map(segment => ({
                ...segment,
                accessibilityLabel: `${title}: ${segment.label}`,
              }))}
              value={choices[choice]}
              onChange={source =>
                onChangeChoices({ ...choices, [choice]: source })
              }
            />
            <ConflictRows conflicts={conflicts} />
          </Panel>
        ),
      )}
      {blockedConflicts.length > 0 && (
        <Panel title="Days that stay as they are" icon="lock">
          <Notice message="The file has these days on dates that another log on this phone already uses." />
          <ConflictRows
            conflicts={listDayLogConflicts(blockedConflicts, numberFormat)}
          />
        </Panel>
      )}
    </>
  );
}
