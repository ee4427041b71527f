import type { DayLog } from '../bonus/dayLog';
import type { Template } from '../bonus/template';
import type { Preset } from '../presets';
import type { PumpProfile } from '../pump/pumpProfile';
import type { Settings } from '../settings';

/** Every kind of record that the database holds. */
export type Records = {
  templates: Template[];
  dayLogs: DayLog[];
  pumpProfiles: PumpProfile[];
  presets: Preset[];
};

/** The content of a full export. */
export type AppData = Records & { settings: Settings };

/** Records to insert or overwrite by id, and the logs that they supersede. */
export type RecordChanges = Records & { supersededDayLogIds: string[] };
