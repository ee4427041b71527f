import { memo } from 'react';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import type { Calculator } from '../inputs/Calculator';
import { usePresets } from '../viewmodels/usePresets';

type Props = { calculator: Calculator<unknown> };

export const PresetsButton = memo(function PresetsButton({
  calculator,
}: Props) {
  const { openPresets } = usePresets(calculator);
  return (
    <HeaderButton
      icon="bookmark"
      accessibilityLabel="Presets"
      onPress={openPresets}
    />
  );
});
