import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import type { LocationPermission } from '@/services/types';

import { useDevPanel, useDevSettings } from '../devStore';
import { POSITION_PRESETS } from '../positions';
import { OptionGroup } from './OptionGroup';
import { PANEL_COLORS } from './panelColors';
import { ScenarioOptions } from './ScenarioOptions';

const PERMISSION_OPTIONS: Record<LocationPermission, { label: string }> = {
  undetermined: { label: 'Not asked' },
  granted: { label: 'Granted' },
  denied: { label: 'Denied' },
  blocked: { label: 'Denied for good' },
};

const NETWORK_OPTIONS = { online: { label: 'Online' }, offline: { label: 'Offline' } };

interface DevPanelProps {
  onRelaunch: () => void;
}

function closePanel(): void {
  useDevPanel.setState({ isOpen: false });
}

export function DevPanel({ onRelaunch }: DevPanelProps): ReactElement {
  const settings = useDevSettings();
  const { isOpen } = useDevPanel();

  return (
    <>
      {settings.isTagVisible ? (
        <Pressable
          role="button"
          hitSlop={14}
          onPress={() => useDevPanel.setState({ isOpen: true })}
          style={styles.tag}
        >
          <Text style={styles.tagLabel}>Sample data</Text>
        </Pressable>
      ) : null}
      <Modal transparent visible={isOpen} onRequestClose={closePanel}>
        <Pressable role="button" aria-label="Close" onPress={closePanel} style={styles.backdrop} />
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <OptionGroup
            title="Position"
            options={POSITION_PRESETS}
            selectedName={settings.positionPreset}
            onSelect={(positionPreset) => {
              useDevSettings.setState({ positionPreset });
              // A location watch cannot withdraw a fix that it has delivered.
              if (positionPreset === 'noFix') onRelaunch();
            }}
          />
          <OptionGroup
            title="Location permission"
            options={PERMISSION_OPTIONS}
            selectedName={settings.permission}
            onSelect={(permission) => {
              useDevSettings.setState({ permission });
              onRelaunch();
            }}
          />
          <OptionGroup
            title="Network"
            options={NETWORK_OPTIONS}
            selectedName={settings.isOnline ? 'online' : 'offline'}
            onSelect={(name) => useDevSettings.setState({ isOnline: name === 'online' })}
          />
          <ScenarioOptions />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    right: 0,
    bottom: 100,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PANEL_COLORS.option,
    opacity: 0.85,
  },
  tagLabel: { color: PANEL_COLORS.text, fontSize: 11 },
  backdrop: { flex: 1, backgroundColor: PANEL_COLORS.backdrop },
  panel: { flexGrow: 0, maxHeight: '65%', backgroundColor: PANEL_COLORS.background },
  content: { gap: 16, padding: 16, paddingBottom: 40 },
});
