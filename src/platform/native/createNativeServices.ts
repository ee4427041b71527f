import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { openSqliteRepository } from '../../storage/openSqliteRepository';
import type { AppServices } from '../AppServices';
import { DialogDatePicker } from './DialogDatePicker';
import { pickFile, saveFile } from './documentPicker';
import { InlineDatePicker } from './InlineDatePicker';
import { nitroSqliteDatabase } from './nitroSqliteDatabase';
import { createOpenedFileSubscriber } from './openedFiles';
import { shareFile, shareText } from './shareSheet';

export function createNativeServices(): AppServices {
  return {
    openRepository: () => openSqliteRepository(nitroSqliteDatabase),
    keyValueStorage: AsyncStorage,
    // Metro evaluates a module when one of its exports is first read. These
    // wrappers keep the file and share libraries out of start-up.
    shareText: text => shareText(text),
    shareFile: file => shareFile(file),
    saveFile: file => saveFile(file),
    pickFile: () => pickFile(),
    subscribeToOpenedFiles: createOpenedFileSubscriber(),
    datePicker:
      Platform.OS === 'android'
        ? { presentation: 'dialog', Component: DialogDatePicker }
        : { presentation: 'inline', Component: InlineDatePicker },
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    getNow: () => new Date(),
  };
}
