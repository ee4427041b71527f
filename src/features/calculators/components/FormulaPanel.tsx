import type { ReactElement } from 'react';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { RADIUS, SPACING } from '../../../shared/theme/metrics';
import { createStyleHook } from '../../../shared/theme/theme';
import type { CalculatorViewModel } from '../viewmodels/CalculatorViewModel';
import { createFormulaCard } from '../viewmodels/formulaCard';

type Props = Pick<CalculatorViewModel, 'getFormula' | 'getReport'>;

function FormulaContent({ getFormula, getReport }: Props): ReactElement {
  const styles = useStyles();
  const { steps, assumptions } = createFormulaCard(
    getFormula,
    getReport(),
    useNumberFormat(),
  );
  return (
    <>
      {steps.map(({ equation, substitution }, index) => (
        <View key={index} style={styles.step}>
          <ThemedText variant="caption" color="secondaryText">
            {equation}
          </ThemedText>
          <ThemedText variant="strong">{substitution}</ThemedText>
        </View>
      ))}
      <ThemedText variant="label">Assumptions</ThemedText>
      {assumptions.map(assumption => (
        <ThemedText key={assumption} variant="caption" color="secondaryText">
          {assumption}
        </ThemedText>
      ))}
    </>
  );
}

type ToggleProps = {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
};

const FormulaToggle = memo(function FormulaToggle({
  isExpanded,
  onChange,
}: ToggleProps) {
  const styles = useStyles();
  return (
    <TouchTarget
      aria-label="Formula"
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.toggle}
    >
      <Icon name="book-open" size={15} color="accentText" />
      <ThemedText
        variant="sectionHeading"
        color="accentText"
        style={styles.title}
      >
        Formula
      </ThemedText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </TouchTarget>
  );
});

export function FormulaPanel(props: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Panel>
      <FormulaToggle isExpanded={isExpanded} onChange={setIsExpanded} />
      {isExpanded && <FormulaContent {...props} />}
    </Panel>
  );
}

const useStyles = createStyleHook(colors => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    marginVertical: -SPACING.md,
  },
  title: { flex: 1 },
  step: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.inputSurface,
  },
}));
