import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimeFieldProps } from '@/lib/services/date-time-field';

const overlayStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Lays the browser's own date or time input, invisible, over the drawn field. */
export function PreviewDateTimeField(props: DateTimeFieldProps): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      {props.children}
      <input
        type={props.mode}
        aria-label={props.label}
        value={props.value}
        min={props.minimumDate}
        max={props.maximumDate ?? '9999-12-31'}
        disabled={props.disabled}
        onChange={(event) => props.onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={overlayStyle}
      />
    </View>
  );
}
