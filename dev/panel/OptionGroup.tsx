import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { PANEL_COLORS } from './panelColors';

interface OptionGroupProps<Name extends string> {
  title: string;
  options: Record<Name, { label: string }>;
  selectedName: NoInfer<Name> | undefined;
  onSelect: (name: Name) => void;
  note?: string;
}

export function OptionGroup<Name extends string>(props: OptionGroupProps<Name>): ReactElement {
  const { title, options, selectedName, onSelect, note } = props;
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>
        {(Object.keys(options) as Name[]).map((name) => (
          <Pressable
            key={name}
            role="radio"
            aria-checked={name === selectedName}
            onPress={() => onSelect(name)}
            style={[styles.option, name === selectedName && styles.selectedOption]}
          >
            <Text style={styles.label}>{options[name].label}</Text>
          </Pressable>
        ))}
      </View>
      {note ? <Text style={styles.note}>{note}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { color: PANEL_COLORS.text, fontSize: 15, fontWeight: '700' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    backgroundColor: PANEL_COLORS.option,
  },
  selectedOption: { backgroundColor: PANEL_COLORS.selectedOption },
  label: { color: PANEL_COLORS.text, fontSize: 14 },
  note: { color: PANEL_COLORS.note, fontSize: 13 },
});
