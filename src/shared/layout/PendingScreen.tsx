import type { ComponentProps, ReactElement } from 'react';
import { QueryStatus } from '../components/QueryStatus';
import { ScreenLayout } from './ScreenLayout';

type Props = ComponentProps<typeof QueryStatus> & { title: string };

/** An editor's frame while its record loads, or fails to. */
export function PendingScreen({ title, query }: Props): ReactElement {
  return (
    <ScreenLayout title={title}>
      <QueryStatus query={query} />
    </ScreenLayout>
  );
}
