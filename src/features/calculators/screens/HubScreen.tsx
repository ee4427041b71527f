import type { ReactElement } from 'react';
import { Columns } from '../../../shared/components/Columns';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { UNIT_SYSTEM_LABELS } from '../../../shared/state/settingLabels';
import { HubTile } from '../components/HubTile';
import { useHubViewModel } from '../viewmodels/useHubViewModel';

const COLUMN_COUNT = 2;

export function HubScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { items, unitSystem, toggleUnitSystem } = useHubViewModel();
  const unitsLabel = UNIT_SYSTEM_LABELS[unitSystem];
  const rows = Array.from(
    { length: Math.ceil(items.length / COLUMN_COUNT) },
    (_, index) => items.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );

  return (
    <ScreenLayout
      isTab
      title="Calculators"
      subtitle="Tap a card. No signal needed."
      actions={
        <HeaderButton
          icon="repeat"
          label={unitsLabel}
          accessibilityLabel={`Default units: ${unitsLabel}`}
          onPress={toggleUnitSystem}
        />
      }
    >
      {rows.map((row, index) => (
        <Columns key={index}>
          {row.map(item => (
            <HubTile
              key={item.route}
              item={item}
              isWide={row.length === 1}
              onPress={() => navigation.navigate(item.route)}
            />
          ))}
        </Columns>
      ))}
    </ScreenLayout>
  );
}
