export const EXPORT_FORMATS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'calendar', label: 'Calendar (.ics)' },
  { value: 'text', label: 'Text' },
] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number]['value'];
