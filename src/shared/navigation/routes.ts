import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TemplateContent } from '../../domain/bonus/template';
import type { ParseResult } from '../../domain/files/parseResult';

export type TabRoutes = {
  Calculators: undefined;
  Bonus: undefined;
  Pump: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Brine: undefined;
  BrineTable: undefined;
  AcidBrine: undefined;
  CleanRate: undefined;
  Screenout: undefined;
  Auger: undefined;
  Slurry: undefined;
  Converter: undefined;

  /** `edit` opens the date's log if it has one; `new` always starts one. */
  DayEditor: {
    date: string;
    mode: 'new' | 'edit';
    /** Where a new entry's switch starts. The default is true. */
    isWorkedDay?: boolean;
  };
  Templates: undefined;
  /** Without `templateId` it starts a blank template. */
  TemplateEditor: { templateId?: string; isDuplicate?: boolean };
  TemplateImport: { file: ParseResult<TemplateContent> };
  Recalculate: { templateId: string };
  History: undefined;
  HistoryYear: { year: number };
  HistoryMonth: { month: string };
  PayPeriod: undefined;

  PumpProfiles: undefined;
  PumpProfileEditor: { profileId: string; isDuplicate: boolean };

  Restore: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
