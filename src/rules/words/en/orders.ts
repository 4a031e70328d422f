export const orders = {
  daySheet: {
    title: 'Day sheet',
    day: 'Day',
    week: 'Week',
  },
  shareFailed: 'The PDF could not be shared.',
} as const;
