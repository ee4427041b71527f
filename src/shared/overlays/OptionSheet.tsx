import type { ReactElement } from 'react';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import type { IconName } from '../components/Icon';
import { Icon } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { TextField } from '../fields/TextField';
import { SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
};

export type OptionSource<Value> =
  | { options: Option<Value>[] }
  /** Adds a search field. `search('')` gives every option. */
  | { searchLabel: string; search: (query: string) => Option<Value>[] };

type Props<Value> = {
  source: OptionSource<Value>;
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value>({
  source,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const isSearchable = 'search' in source;
  return (
    <>
      {isSearchable && (
        <TextField
          label={source.searchLabel}
          hidesLabel
          placeholder={source.searchLabel}
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        data={isSearchable ? source.search(query) : source.options}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchResults}
        ListEmptyComponent={
          <ThemedText color="secondaryText" style={styles.empty}>
            Nothing matches. Try a shorter search.
          </ThemedText>
        }
        renderItem={({ item: option, index }) => (
          <TouchTarget
            aria-label={[
              option.label,
              option.description,
              option.isSelected && 'selected',
            ]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onSelect(option.value)}
            style={[styles.option, index > 0 && styles.ruled]}
          >
            {option.icon && (
              <IconTile
                icon={option.icon}
                tone={option.isDestructive ? 'danger' : 'tinted'}
              />
            )}
            <View style={styles.text}>
              <ThemedText
                variant="strong"
                color={option.isDestructive ? 'dangerText' : 'text'}
              >
                {option.label}
              </ThemedText>
              {option.description !== undefined && (
                <ThemedText variant="caption" color="secondaryText">
                  {option.description}
                </ThemedText>
              )}
            </View>
            {option.isSelected && <Icon name="check" color="accentText" />}
          </TouchTarget>
        )}
      />
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  // A fixed height keeps the search field still while the results change.
  searchResults: { height: 440 },
  empty: { paddingVertical: SPACING.xxl, textAlign: 'center' },
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1 },
}));
