import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { createUniqueName } from '../../../domain/names';
import {
  getCurrentRates,
  haveRatesChanged,
} from '../../../domain/bonus/pricing';
import type { Template } from '../../../domain/bonus/template';
import { createTemplate } from '../../../domain/bonus/template';
import { serializeTemplateFile } from '../../../domain/files/templateFile';
import { searchCurrencies } from '../../../domain/money/currencies';
import type { SaveState } from '../../../shared/components/SaveFooter';
import { formatCount } from '../../../shared/formatting/formatCount';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import type { StackRoutes } from '../../../shared/navigation/routes';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useToast } from '../../../shared/overlays/ToastHost';
import { useDialogs } from '../../../shared/overlays/useDialogs';
import { useRepositoryWrite } from '../../../shared/services/useRepositoryWrite';
import { useServices } from '../../../shared/services/useServices';
import { useSharing } from '../../../shared/services/useSharing';
import type { TemplateUsage } from '../../../storage/Repository';
import type { TemplateForm } from './templateForm';
import { createBlankForm, createForm, setCurrency } from './templateForm';
import type { TemplateFormState } from './useTemplateForm';
import { useTemplateForm } from './useTemplateForm';
import { useTemplateMenu } from './useTemplateMenu';

export type TemplateEditorSource = StackRoutes['TemplateEditor'] & {
  usages: TemplateUsage[];
};

type TemplateEditorViewModel = {
  title: string;
  formState: TemplateFormState;
  isSavedTemplate: boolean;
  isArchived: boolean;
  isCurrencyLocked: boolean;
  pickCurrency(): Promise<void>;
  saveState: SaveState;
  saveTemplate(): Promise<void>;
  shareTemplate(): Promise<void>;
  openMenu(): Promise<void>;
};

const DEFAULT_CURRENCY = 'USD';

const RECALCULATION_OFFER = {
  title: 'New rates saved',
  message:
    'Days already logged keep their old rates. If the change is backdated, recalculate them from a date.',
  confirmLabel: 'Recalculate',
  cancelLabel: 'Keep old rates',
};

const SAVE_FIRST_PROMPT = {
  title: 'Save your changes first?',
  message: 'Days are recalculated with the saved rates.',
  confirmLabel: 'Save',
};

function createInitialForm({
  templateId,
  isDuplicate,
  usages,
}: TemplateEditorSource): TemplateForm {
  const templates = usages.map(({ template }) => template);
  const original = templates.find(({ id }) => id === templateId);
  if (!original) {
    return createBlankForm(templates[0]?.currency ?? DEFAULT_CURRENCY);
  }
  const names = templates.map(({ name }) => name);
  const name = isDuplicate
    ? createUniqueName(original.name, names)
    : original.name;
  return createForm({ ...original, name });
}

export function useTemplateEditorViewModel(
  source: TemplateEditorSource,
): TemplateEditorViewModel {
  const navigation = useStackNavigation();
  const { getNow } = useServices();
  const { decimalMark } = useNumberFormat();
  const { confirm, choose } = useDialogs();
  const { shareFile } = useSharing();
  const showToast = useToast();
  const writer = useRepositoryWrite();
  const [newId] = useState(nanoid);

  const usage = source.isDuplicate
    ? undefined
    : source.usages.find(({ template }) => template.id === source.templateId);
  const saved = usage?.template;
  const id = saved?.id ?? newId;
  const dayLogCount = usage?.dayLogCount ?? 0;
  const formState = useTemplateForm(
    () => createInitialForm(source),
    source.usages
      .filter(({ template }) => template.id !== id)
      .map(({ template }) => template.name),
  );
  const { form, setForm, submitForm, hasUnsavedChanges } = formState;
  const leaveScreen = useDiscardGuard(hasUnsavedChanges);

  const openDuplicate = (): void =>
    navigation.replace('TemplateEditor', { templateId: id, isDuplicate: true });
  const leaveForRecalculation = (): void =>
    leaveScreen(() => navigation.replace('Recalculate', { templateId: id }));

  /** Resolves to the stored template, or null if it is invalid or not stored. */
  async function storeTemplate(): Promise<Template | null> {
    const content = submitForm();
    if (content === null) {
      return null;
    }
    const template = saved
      ? { ...saved, ...content, updatedAt: getNow().toISOString() }
      : createTemplate(content, id, getNow());
    const result = await writer.write(repository =>
      repository.saveTemplate(template),
    );
    return result.status === 'done' ? template : null;
  }

  async function saveTemplate(): Promise<void> {
    const template = await storeTemplate();
    if (template === null) {
      return;
    }
    const hasNewRates =
      saved &&
      dayLogCount > 0 &&
      haveRatesChanged(getCurrentRates(saved), template);
    if (hasNewRates && (await confirm(RECALCULATION_OFFER))) {
      leaveForRecalculation();
    } else {
      showToast({ message: `Saved “${template.name}”` });
      leaveScreen();
    }
  }

  async function recalculate(): Promise<void> {
    if (!hasUnsavedChanges) {
      navigation.navigate('Recalculate', { templateId: id });
    } else if ((await confirm(SAVE_FIRST_PROMPT)) && (await storeTemplate())) {
      leaveForRecalculation();
    }
  }

  async function pickCurrency(): Promise<void> {
    if (dayLogCount > 0) {
      const isConfirmed = await confirm({
        title: 'The currency is locked',
        message: `This template has priced ${formatCount(dayLogCount, 'day')} in ${form.currency}. Duplicate it to use another currency.`,
        confirmLabel: 'Duplicate',
      });
      if (isConfirmed) {
        openDuplicate();
      }
      return;
    }
    const currency = await choose('Currency', {
      searchLabel: 'Search by name or code',
      search: query =>
        searchCurrencies(query).map(({ code, name }) => ({
          value: code,
          label: code,
          description: name,
          isSelected: code === form.currency,
        })),
    });
    if (currency !== undefined) {
      setForm(current => setCurrency(current, currency, decimalMark));
    }
  }

  async function shareTemplate(): Promise<void> {
    const content = submitForm();
    if (content === null) {
      return;
    }
    const includeBaseSalary = await choose('Share this schedule', {
      options: [
        {
          value: false,
          icon: 'layers',
          label: 'Stage rates only',
          description: 'Your base salary stays private.',
        },
        {
          value: true,
          icon: 'dollar-sign',
          label: 'Include my base salary',
          description: 'Anyone with the file sees what you earn.',
        },
      ],
    });
    if (includeBaseSalary !== undefined) {
      await shareFile(() =>
        serializeTemplateFile(content, { includeBaseSalary }),
      );
    }
  }

  const openMenu = useTemplateMenu({
    usage,
    writer,
    openDuplicate,
    recalculate,
    leaveScreen,
  });

  return {
    title: saved?.name ?? 'New template',
    formState,
    isSavedTemplate: saved !== undefined,
    isArchived: Boolean(saved?.archivedAt),
    isCurrencyLocked: dayLogCount > 0,
    pickCurrency,
    saveState: {
      isSaving: writer.isWriting,
      hasFailed: writer.hasFailed,
      hasInvalidFields: formState.hasInvalidFields,
    },
    saveTemplate,
    shareTemplate,
    openMenu,
  };
}
