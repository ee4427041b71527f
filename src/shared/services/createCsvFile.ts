import type { DateRange } from '../../domain/dates/dateRange';
import { serializeCsvFile } from '../../domain/files/csvFile';
import type { TextFile } from '../../domain/files/textFile';
import type { Repository } from '../../storage/Repository';

export async function createCsvFile(
  repository: Repository,
  range: DateRange,
): Promise<TextFile> {
  const dayLogs = await repository.listDayLogs(range);
  return serializeCsvFile(dayLogs, await repository.listTemplates(), range);
}
