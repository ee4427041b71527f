import type { ReactElement } from 'react';
import { Notice } from './Notice';

export function SaveFailureNotice(): ReactElement {
  return (
    <Notice
      tone="danger"
      title="Could not save"
      message="Nothing was changed. Check that the phone has free storage, then try again."
    />
  );
}
