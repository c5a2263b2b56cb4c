import type { ReactNode } from 'react';

import { useWorld, type World } from '../phone/world';

type BooleanField = {
  [Field in keyof World]: World[Field] extends boolean ? Field : never;
}[keyof World];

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

export function WorldSelect<Field extends keyof World>(props: {
  label: string;
  field: Field;
  options: Options<World[Field]>;
}): ReactNode {
  const { label, field, options } = props;
  const value = useWorld((world) => world[field]);
  return (
    <Select
      label={label}
      options={options}
      value={value}
      onChange={(newValue) => useWorld.setState({ [field]: newValue })}
    />
  );
}

export function WorldSwitch({ label, field }: { label: string; field: BooleanField }): ReactNode {
  const checked = useWorld((world) => world[field]);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={checked}
        onChange={(event) => useWorld.setState({ [field]: event.target.checked })}
      />
    </label>
  );
}
