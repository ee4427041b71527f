import type { ReactElement } from 'react';
import { EmptyState } from '../../../shared/components/EmptyState';

type Props = { message?: string };

export function NoDaysState({
  message = 'Log a day on the Bonus tab, and it shows up here.',
}: Props): ReactElement {
  return (
    <EmptyState icon="calendar" title="No days logged" message={message} />
  );
}
