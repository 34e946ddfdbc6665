export interface DatePickerProps {
  /** A `yyyy-MM-dd` calendar date. */
  value: string;
  onSelect(date: string): void;
  onDismiss(): void;
}
