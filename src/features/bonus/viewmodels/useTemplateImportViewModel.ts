import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { createUniqueName } from '../../../domain/names';
import { calculateDailyRate } from '../../../domain/bonus/pricing';
import type { Template, TemplateContent } from '../../../domain/bonus/template';
import { createTemplate } from '../../../domain/bonus/template';
import type { SaveState } from '../../../shared/components/SaveFooter';
import type { Figure } from '../../../shared/formatting/Figure';
import { createMoneyFormat } from '../../../shared/formatting/moneyFormat';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useCloseScreen } from '../../../shared/navigation/useCloseScreen';
import { useToast } from '../../../shared/overlays/ToastHost';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { useRepositoryWrite } from '../../../shared/services/useRepositoryWrite';
import { useServices } from '../../../shared/services/useServices';
import { readTemplates } from './templateQueries';

type TemplateImportViewModel = {
  /** The name that the template will get on this phone. */
  name: string;
  salaryFigures: Figure[];
  stageFigures: Figure[];
  saveState: SaveState;
  importTemplate(): Promise<void>;
};

export function useTemplateImportViewModel(
  content: TemplateContent,
): TemplateImportViewModel {
  const { getNow } = useServices();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const { write, isWriting, hasFailed } = useRepositoryWrite();
  const templates = useRepositoryQuery(readTemplates).data ?? [];
  const money = createMoneyFormat(content.currency, useNumberFormat());
  const [id] = useState(nanoid);
  const { salaryType, stageAmountsMinor } = content;

  const getName = (storedTemplates: Template[]): string =>
    createUniqueName(
      content.name,
      storedTemplates
        .filter(template => template.id !== id)
        .map(({ name }) => name),
    );
  const annualFigures = [
    money.createFigure('Annual salary', content.baseSalaryMinor),
    {
      label: 'Work days a year',
      text: String(content.workDaysPerYear),
      unit: '',
    },
  ];

  return {
    name: getName(templates),
    salaryFigures: [
      ...(salaryType === 'annual' ? annualFigures : []),
      money.createFigure('Day pay', calculateDailyRate(content)),
    ],
    stageFigures: stageAmountsMinor.map((amountMinor, index) =>
      money.createShortFigure(
        `Stage ${index + 1}${index === stageAmountsMinor.length - 1 ? ' and later' : ''}`,
        amountMinor,
      ),
    ),
    saveState: { isSaving: isWriting, hasFailed },
    async importTemplate() {
      const result = await write(async repository => {
        const name = getName(await repository.listTemplates());
        await repository.saveTemplate(
          createTemplate({ ...content, name }, id, getNow()),
        );
        return name;
      });
      if (result.status === 'done') {
        showToast({ message: `Imported “${result.value}”` });
        closeScreen();
      }
    },
  };
}
