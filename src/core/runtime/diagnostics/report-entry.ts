export interface ReportEntry {
  label: string;
  /** A count, a version or a constant of this app. Text from the budget, the server or an error is not allowed. */
  value: string;
  detail?: string;
  isProblem?: boolean;
}

export function formatYesNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}
