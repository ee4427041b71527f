import type { Template } from '../../bonus/template';
import type { Records } from '../records';
import { indexById } from './recordMatching';

/**
 * A template whose currency differs between the phone and the file cannot be
 * merged once logs use it: either choice would leave logs in the wrong
 * currency. Such a file template, with its logs, gets an id of its own. The id
 * is derived, so a second restore finds the same copy.
 */
export function separateCurrencies(phone: Records, file: Records): Records {
  const phoneTemplates = indexById(phone.templates);
  const usedIds = new Set(
    [...phone.dayLogs, ...file.dayLogs].map(dayLog => dayLog.templateId),
  );

  function hasOtherCurrencyOnPhone(id: string, currency: string): boolean {
    return (phoneTemplates.get(id)?.currency ?? currency) !== currency;
  }

  const copyIds = new Map<string, string>();
  const assignedIds = new Set(file.templates.map(template => template.id));

  function deriveCopyId({ id, currency }: Template): string {
    let copyId = id;
    do {
      copyId += `:${currency}`;
    } while (
      assignedIds.has(copyId) ||
      hasOtherCurrencyOnPhone(copyId, currency)
    );
    return copyId;
  }

  for (const template of file.templates) {
    if (hasOtherCurrencyOnPhone(template.id, template.currency)) {
      const copyId = deriveCopyId(template);
      if (usedIds.has(template.id) || phoneTemplates.has(copyId)) {
        copyIds.set(template.id, copyId);
        assignedIds.add(copyId);
      }
    }
  }

  return {
    ...file,
    templates: file.templates.map(template => {
      const id = copyIds.get(template.id);
      return id ? { ...template, id } : template;
    }),
    dayLogs: file.dayLogs.map(dayLog => {
      const templateId = copyIds.get(dayLog.templateId);
      return templateId ? { ...dayLog, templateId } : dayLog;
    }),
  };
}
