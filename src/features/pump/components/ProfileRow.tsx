import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { describePumpProfile } from '../../../shared/formatting/describePumpProfile';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { SPACING } from '../../../shared/theme/metrics';

type Props = {
  profile: PumpProfile;
  isSelected: boolean;
  onSelect: () => void;
  onOpenEditor: (isDuplicate: boolean) => void;
};

export function ProfileRow({
  profile,
  isSelected,
  onSelect,
  onOpenEditor,
}: Props): ReactElement {
  const description = describePumpProfile(profile, useNumberFormat());
  return (
    <View style={styles.row}>
      <TouchTarget
        role="radio"
        aria-label={profile.name}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.choice}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          size={22}
          color={isSelected ? 'accentText' : 'secondaryText'}
        />
        <View style={styles.text}>
          <ThemedText variant="strong">{profile.name}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {description}
          </ThemedText>
        </View>
      </TouchTarget>
      {!profile.isBuiltIn && (
        <IconButton
          icon="edit-2"
          accessibilityLabel={`Edit ${profile.name}`}
          color="accentText"
          onPress={() => onOpenEditor(false)}
        />
      )}
      <IconButton
        icon="copy"
        accessibilityLabel={`Duplicate ${profile.name}`}
        color="accentText"
        onPress={() => onOpenEditor(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
