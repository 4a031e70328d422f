export const admin = {
  export: {
    busy: 'Exporting…',
    failed: 'The spreadsheet could not be exported. Try again.',
  },
} as const;
