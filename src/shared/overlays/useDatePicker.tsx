import type { ReactElement } from 'react';
import { useState } from 'react';
import { ActionButton } from '../components/ActionButton';
import { useServices } from '../services/useServices';
import { useTheme } from '../theme/theme';
import { usePresentModal } from './ModalHost';
import { SheetBody } from './SheetBody';

type DateRequest = {
  title: string;
  date: string;
  maximumDate: string;
  onPick: (date: string) => void;
};

export type DatePicker = {
  openDatePicker(request: DateRequest): void;
  /** Render it anywhere in the screen. It is the open system dialog, if any. */
  datePickerDialog: ReactElement | null;
};

type SheetProps = { request: DateRequest; onClose: (date?: string) => void };

/** Turning the month also changes the date, so the user confirms it. */
function DateSheet({ request, onClose }: SheetProps): ReactElement {
  const { Component } = useServices().datePicker;
  const [date, setDate] = useState(request.date);
  return (
    <SheetBody>
      <Component
        date={date}
        maximumDate={request.maximumDate}
        colorScheme={useTheme().colorScheme}
        onPick={setDate}
        onCancel={() => onClose()}
      />
      <ActionButton label="Use this date" onPress={() => onClose(date)} />
    </SheetBody>
  );
}

export function useDatePicker(): DatePicker {
  const { Component, presentation } = useServices().datePicker;
  const { colorScheme } = useTheme();
  const presentModal = usePresentModal();
  const [dialogRequest, setDialogRequest] = useState<DateRequest | null>(null);

  async function openSheet(request: DateRequest): Promise<void> {
    const date = await presentModal<string>(request.title, close => (
      <DateSheet request={request} onClose={close} />
    ));
    if (date !== undefined) {
      request.onPick(date);
    }
  }

  return {
    openDatePicker: presentation === 'inline' ? openSheet : setDialogRequest,
    datePickerDialog: dialogRequest && (
      <Component
        date={dialogRequest.date}
        maximumDate={dialogRequest.maximumDate}
        colorScheme={colorScheme}
        onPick={date => {
          setDialogRequest(null);
          dialogRequest.onPick(date);
        }}
        onCancel={() => setDialogRequest(null)}
      />
    ),
  };
}
