import { useIsFocused } from '@react-navigation/native';
import type { RootState } from '../../../app/store';
import type { NumberFormat } from '../../../domain/numbers/numberFormat';
import type { UnitSystem } from '../../../domain/units/quantities';
import type { IconName } from '../../../shared/components/Icon';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import { createResultFormat } from '../../../shared/formatting/resultFormat';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { getResultUnit } from '../../../shared/formatting/useResultFormat';
import type { Summary } from '../../../shared/layout/Summary';
import { useSelector, useStore } from '../../../shared/state/hooks';
import { setUnitSystem } from '../../../shared/state/settingsSlice';
import { selectStoredInputs } from '../calculatorsSlice';
import { ACID_BRINE_CALCULATOR } from '../inputs/acidBrineInputs';
import { AUGER_CALCULATOR } from '../inputs/augerInputs';
import { BRINE_CALCULATOR } from '../inputs/brineInputs';
import type { Calculator } from '../inputs/Calculator';
import { CLEAN_RATE_CALCULATOR } from '../inputs/cleanRateInputs';
import { CONVERTER_CALCULATOR } from '../inputs/converterInputs';
import { SCREENOUT_CALCULATOR } from '../inputs/screenoutInputs';
import { SLURRY_CALCULATOR } from '../inputs/slurryInputs';
import {
  evaluateAcidBrine,
  summarizeAcidBrine,
} from '../results/acidBrineResults';
import { evaluateAuger, summarizeAuger } from '../results/augerResults';
import { summarizeBrine } from '../results/brineFigures';
import { evaluateBrine } from '../results/brineResults';
import {
  evaluateCleanRate,
  summarizeCleanRate,
} from '../results/cleanRateResults';
import {
  evaluateConverter,
  summarizeConverter,
} from '../results/converterResults';
import {
  evaluateScreenout,
  summarizeScreenout,
} from '../results/screenoutResults';
import { evaluateSlurry, summarizeSlurry } from '../results/slurryResults';

export type HubItem = {
  route:
    | 'Brine'
    | 'AcidBrine'
    | 'CleanRate'
    | 'Screenout'
    | 'Auger'
    | 'Slurry'
    | 'Converter';
  icon: IconName;
  description: string;
  title: string;
  /** Undefined while the calculator is untouched. */
  summary: Summary | undefined;
};

type HubViewModel = {
  items: HubItem[];
  unitSystem: UnitSystem;
  toggleUnitSystem(): void;
};

function listHubItems(state: RootState, numberFormat: NumberFormat): HubItem[] {
  function readCalculator<Inputs, Results>(
    calculator: Calculator<Inputs>,
    evaluate: (inputs: Inputs) => Results,
    summarize: (results: Results, format: ResultFormat) => Summary,
  ): Pick<HubItem, 'title' | 'summary'> {
    const inputs = selectStoredInputs(state.calculators, calculator);
    const format = createResultFormat(numberFormat, quantity =>
      getResultUnit(
        quantity,
        state.settings.unitSystem,
        state.resultUnits[calculator.id],
      ),
    );
    return {
      title: calculator.title,
      summary:
        inputs === undefined ? undefined : summarize(evaluate(inputs), format),
    };
  }

  return [
    {
      route: 'Brine',
      icon: 'droplet',
      description: 'Salt, sacks and water for a mix',
      ...readCalculator(BRINE_CALCULATOR, evaluateBrine, summarizeBrine),
    },
    {
      route: 'AcidBrine',
      icon: 'git-merge',
      description: 'Blend density and salt drop-out',
      ...readCalculator(
        ACID_BRINE_CALCULATOR,
        evaluateAcidBrine,
        summarizeAcidBrine,
      ),
    },
    {
      route: 'CleanRate',
      icon: 'filter',
      description: 'Additive and sand rates',
      ...readCalculator(
        CLEAN_RATE_CALCULATOR,
        evaluateCleanRate,
        summarizeCleanRate,
      ),
    },
    {
      route: 'Screenout',
      icon: 'alert-octagon',
      description: 'Sand fill and tag depth',
      ...readCalculator(
        SCREENOUT_CALCULATOR,
        evaluateScreenout,
        summarizeScreenout,
      ),
    },
    {
      route: 'Auger',
      icon: 'rotate-cw',
      description: 'Speed for a target concentration',
      ...readCalculator(AUGER_CALCULATOR, evaluateAuger, summarizeAuger),
    },
    {
      route: 'Slurry',
      icon: 'arrow-down-circle',
      description: 'Pressure as sand ramps',
      ...readCalculator(SLURRY_CALCULATOR, evaluateSlurry, summarizeSlurry),
    },
    {
      route: 'Converter',
      icon: 'shuffle',
      description: 'Rate, pressure, density and five more',
      ...readCalculator(
        CONVERTER_CALCULATOR,
        evaluateConverter,
        summarizeConverter,
      ),
    },
  ];
}

export function useHubViewModel(): HubViewModel {
  const store = useStore();
  const numberFormat = useNumberFormat();
  const unitSystem = useSelector(state => state.settings.unitSystem);
  // Subscribes only while focused, so typing in a calculator skips this screen.
  const isFocused = useIsFocused();
  useSelector(state => isFocused && state.calculators);

  return {
    items: listHubItems(store.getState(), numberFormat),
    unitSystem,
    toggleUnitSystem: () =>
      store.dispatch(
        setUnitSystem(unitSystem === 'imperial' ? 'metric' : 'imperial'),
      ),
  };
}
