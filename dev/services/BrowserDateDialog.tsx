import { useState, type CSSProperties, type ReactElement } from 'react';
import { Modal, useColorScheme } from 'react-native';

import type { DateDialogProps } from '../../src/services/DatePicker';
import { darkColors, lightColors } from '../../src/theme/colors';

/** Stands in for the system's calendar with the browser's date input. */
export function BrowserDateDialog(props: DateDialogProps): ReactElement {
  const [date, setDate] = useState(props.initialDate);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  const buttonStyle = { ...controlStyle, border: 0, background: 'none', color: colors.action };

  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <div style={{ ...backdropStyle, background: colors.backdrop }}>
        <form
          style={{ ...cardStyle, colorScheme, background: colors.card, color: colors.title }}
          onSubmit={(event) => {
            event.preventDefault();
            props.onConfirm(date);
          }}
        >
          <span style={fullRowStyle}>{props.title}</span>
          <input
            type="date"
            aria-label="Calendar date"
            required
            min={props.minimumDate}
            max={props.maximumDate}
            value={date}
            onChange={(event) => setDate(event.target.value)}
            style={{ ...controlStyle, ...fullRowStyle, border: `1px solid ${colors.fieldBorder}` }}
          />
          <button type="button" onClick={props.onCancel} style={buttonStyle}>
            Cancel
          </button>
          <button type="submit" style={buttonStyle}>
            Done
          </button>
        </form>
      </div>
    </Modal>
  );
}

const backdropStyle: CSSProperties = { flex: 1, display: 'grid', placeItems: 'center' };

const cardStyle: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: '128px 128px',
  gap: 16,
  padding: 24,
  borderRadius: 12,
  font: '600 16px system-ui',
};

const fullRowStyle: CSSProperties = { gridColumn: 'span 2' };

const controlStyle: CSSProperties = {
  height: 48,
  padding: '0 12px',
  borderRadius: 12,
  font: 'inherit',
};
