import type { PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { devStore, type DevState } from '../devStore';

export function ControlGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface OptionButtonsProps<Value extends string> {
  /** Each button's test ID is `<testIdPrefix>-<value>`. */
  testIdPrefix: string;
  labels: Record<Value, string>;
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

export function OptionButtons<Value extends string>(props: OptionButtonsProps<Value>) {
  return (Object.keys(props.labels) as Value[]).map((value) => (
    <button
      key={value}
      data-testid={`${props.testIdPrefix}-${value}`}
      aria-pressed={value === props.selectedValue}
      onClick={() => props.onSelect(value)}
    >
      {props.labels[value]}
    </button>
  ));
}

interface ToggleButtonProps {
  testId: string;
  label: string;
  stateKey: {
    [Key in keyof DevState]: DevState[Key] extends boolean ? Key : never;
  }[keyof DevState];
}

export function ToggleButton({ testId, label, stateKey }: ToggleButtonProps) {
  const isOn = useStore(devStore, (state) => state[stateKey]);
  return (
    <button
      data-testid={testId}
      aria-pressed={isOn}
      onClick={() => devStore.setState({ [stateKey]: !isOn })}
    >
      {label}
    </button>
  );
}
