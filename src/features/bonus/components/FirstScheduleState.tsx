import type { ReactElement } from 'react';
import Svg, { Ellipse, Rect } from 'react-native-svg';
import { ActionButton } from '../../../shared/components/ActionButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useTheme } from '../../../shared/theme/theme';
import { useTemplateFilePicker } from '../viewmodels/useTemplateFilePicker';

const BAR_HEIGHTS = [28, 46, 64, 64];

function ScheduleArtwork(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={180} height={116}>
      <Ellipse cx={90} cy={58} rx={90} ry={58} fill={colors.accentTint} />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={37 + index * 28}
          y={88 - height}
          width={22}
          height={height}
          rx={5}
          fill={colors.accentFill}
          opacity={index === BAR_HEIGHTS.length - 1 ? 0.45 : 1}
        />
      ))}
    </Svg>
  );
}

type Props = { title?: string; message?: string };

/** Shown wherever a schedule is needed and there is none. */
export function FirstScheduleState({
  title = 'Create your first schedule',
  message = 'Enter what each stage pays, then log your stages each day and watch the total add up.',
}: Props): ReactElement {
  const navigation = useStackNavigation();
  const importSchedule = useTemplateFilePicker(file =>
    navigation.navigate('TemplateImport', { file }),
  );
  return (
    <EmptyState artwork={<ScheduleArtwork />} title={title} message={message}>
      <ActionButton
        label="Create schedule"
        icon="plus"
        onPress={() => navigation.navigate('TemplateEditor', {})}
      />
      <ActionButton
        label="Import a schedule"
        icon="download"
        variant="secondary"
        onPress={importSchedule}
      />
    </EmptyState>
  );
}
