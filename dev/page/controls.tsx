import type { ReactNode } from 'react';

import { useSwitches, type Switches } from '../phone/switches';

type BooleanField = {
  [Field in keyof Switches]: Switches[Field] extends boolean ? Field : never;
}[keyof Switches];

/** The values of a list, by their labels. */
type Options<Value> = Record<string, Value>;

interface SelectProps<Value> {
  label: string;
  options: Options<Value>;
  value: Value;
  onChange(value: Value): void;
}

export function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function Select<Value>({ label, options, value, onChange }: SelectProps<Value>): ReactNode {
  const labels = Object.keys(options);
  return (
    <label className="row">
      {label}
      <select
        value={labels.find((optionLabel) => options[optionLabel] === value)}
        onChange={(event) => onChange(options[event.target.value] as Value)}
      >
        {labels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

export function SelectSwitch<Field extends keyof Switches>(props: {
  label: string;
  field: Field;
  options: Options<Switches[Field]>;
}): ReactNode {
  const { label, field, options } = props;
  const value = useSwitches((switches) => switches[field]);
  return (
    <Select
      label={label}
      options={options}
      value={value}
      onChange={(newValue) => useSwitches.setState({ [field]: newValue })}
    />
  );
}

export function ToggleSwitch({ label, field }: { label: string; field: BooleanField }): ReactNode {
  const checked = useSwitches((switches) => switches[field]);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={checked}
        onChange={(event) => useSwitches.setState({ [field]: event.target.checked })}
      />
    </label>
  );
}
