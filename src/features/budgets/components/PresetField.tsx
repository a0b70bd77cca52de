import { type ReactNode, useState } from 'react';
import { ChipGroup, Field, type Option } from '@/shared/ui';

/** No preset can have this value: a number field refuses it, and names are trimmed. */
const CUSTOM_VALUE = ' custom';

type Props = {
  label: string;
  presets: Option<string>[];
  customLabel: string;
  /** For presets that scroll past the screen's edge. */
  isCustomFirst?: boolean;
  value: string;
  onChange: (value: string) => void;
  /** The text field for a value that is not a preset. */
  children: ReactNode;
};

/** Chips of the usual values, and one that reveals a text field. */
export function PresetField({
  label,
  presets,
  customLabel,
  isCustomFirst,
  value,
  onChange,
  children,
}: Props) {
  const [isCustom, setIsCustom] = useState(
    !presets.some(preset => preset.value === value),
  );
  const customOption = { value: CUSTOM_VALUE, label: customLabel };
  return (
    <Field label={label}>
      <ChipGroup
        isScrollable
        label={label}
        options={
          isCustomFirst
            ? [customOption, ...presets]
            : [...presets, customOption]
        }
        value={isCustom ? CUSTOM_VALUE : value}
        onChange={choice => {
          setIsCustom(choice === CUSTOM_VALUE);
          onChange(choice === CUSTOM_VALUE ? '' : choice);
        }}
      />
      {isCustom && children}
    </Field>
  );
}
