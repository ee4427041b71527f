import type { ReactElement, ReactNode } from 'react';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useStableHandler } from '../../../shared/hooks/useStableHandler';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { useSharing } from '../../../shared/services/useSharing';
import type { Calculator } from '../inputs/Calculator';
import type { CalculatorViewModel } from '../viewmodels/CalculatorViewModel';
import { formatReport } from '../viewmodels/report';
import { CalculatorFooter } from './CalculatorFooter';
import { FormulaPanel } from './FormulaPanel';
import { PresetsButton } from './PresetsButton';

type Props = {
  calculator: Calculator<unknown>;
  viewModel: CalculatorViewModel;
  children: ReactNode;
};

/** What every calculator shares: answer, presets, share, formula and Reset. */
export function CalculatorLayout({
  calculator,
  viewModel: { summary, getReport, getFormula },
  children,
}: Props): ReactElement {
  const numberFormat = useNumberFormat();
  const { shareText } = useSharing();
  const { title } = calculator;
  const shareReport = useStableHandler(() =>
    shareText(formatReport(title, summary, getReport(), numberFormat)),
  );
  return (
    <ScreenLayout
      title={title}
      summary={summary}
      actions={
        <>
          <PresetsButton calculator={calculator} />
          <HeaderButton
            icon="share"
            accessibilityLabel="Share"
            onPress={shareReport}
          />
        </>
      }
      footer={<CalculatorFooter calculator={calculator} />}
    >
      {children}
      <FormulaPanel getFormula={getFormula} getReport={getReport} />
    </ScreenLayout>
  );
}
