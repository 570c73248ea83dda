import type { ReactNode } from 'react';

/** Makes `children` open the platform's date or time picker. */
export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`, and `''` when there is none. */
  value: string;
  /** The value as the user reads it, for screen readers. */
  valueText?: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  disabled?: boolean;
  children: ReactNode;
}
