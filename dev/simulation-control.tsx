import checkIcon from '@iconify-icons/material-symbols/check';
import flaskIcon from '@iconify-icons/material-symbols/science';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { Touchable } from '@/components/touchable';
import { usePositionStore } from '@/hooks/use-position';
import { useTheme } from '@/hooks/use-theme';

import type { PositionMode, Simulation } from './stand-ins/simulation';

interface SimulationControlProps {
  readonly simulation: Simulation;
}

const MODES: readonly (readonly [PositionMode, string])[] = [
  ['inside', 'In the city'],
  ['outside', 'Outside the city'],
  ['poor', 'A poor fix'],
  ['denied', 'Permission denied'],
  ['device', 'The real GPS'],
];

/** A small tab on the screen's right edge that opens the simulated position and signal. */
export function SimulationControl({ simulation }: SimulationControlProps): ReactElement {
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  const { position, signal } = useStore(simulation);
  const askAgain = usePositionStore((state) => state.resume);

  const choose = (mode: PositionMode): void => {
    simulation.setState({ position: mode });
    void askAgain();
  };

  return (
    <>
      <Touchable
        aria-label="Simulate position and signal"
        hitSlop={12}
        onPress={() => setOpen(true)}
        style={[
          styles.tab,
          { backgroundColor: position === 'inside' && signal ? theme.outline : theme.warning },
        ]}
      >
        <Icon color="surface" glyph={flaskIcon} size={14} />
      </Touchable>
      {open && (
        <Sheet onClose={() => setOpen(false)} title="Simulate">
          <Section title="Position">
            <Group>
              {MODES.map(([mode, title]) => (
                <Row
                  aria-checked={mode === position}
                  key={mode}
                  onPress={() => choose(mode)}
                  role="radio"
                  title={title}
                  trailing={mode === position && <Icon color="action" glyph={checkIcon} />}
                />
              ))}
            </Group>
          </Section>
          <Section note="This control is not part of a release." title="Connection">
            <Group>
              <SwitchRow
                onChange={(lost) => simulation.setState({ signal: !lost })}
                title="No signal"
                value={!signal}
              />
            </Group>
          </Section>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    borderBottomLeftRadius: 8,
    borderTopLeftRadius: 8,
    height: 40,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: '27%',
    width: 16,
  },
});
