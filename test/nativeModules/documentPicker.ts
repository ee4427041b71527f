// A replacement for @react-native-documents/picker.
export const types = { allFiles: '*/*' };

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

export function isErrorWithCode(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error;
}

export function createPickerError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

export const pick = jest.fn();
export const saveDocuments = jest.fn();
