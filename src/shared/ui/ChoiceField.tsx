import { ChipGroup, type Option } from './Chips';
import { Field } from './Field';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isScrollable?: boolean;
};

/** A labelled single choice. For a field of a react-hook-form form, use `FormChoiceField`. */
export function ChoiceField<Value extends string>(props: Props<Value>) {
  return (
    <Field label={props.label}>
      <ChipGroup {...props} />
    </Field>
  );
}
