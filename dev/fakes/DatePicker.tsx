import { useState } from 'react';
import { Modal } from 'react-native';
import type { DatePickerProps } from '@/shared/ports';

export function DatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(props.value);

  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <form
        className="date-picker"
        lang={props.language}
        style={{ colorScheme: props.colorScheme }}
        onSubmit={event => {
          event.preventDefault();
          props.onConfirm(date);
        }}
      >
        <label htmlFor="date-picker-input">{props.title}</label>
        <input
          id="date-picker-input"
          data-testid="date-picker-input"
          type="date"
          required
          value={date}
          min={props.minimumDate}
          max={props.maximumDate}
          onChange={event => setDate(event.target.value)}
        />
        <div>
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </div>
      </form>
    </Modal>
  );
}
