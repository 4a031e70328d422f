export const sales = {
  followUp: {
    heading: 'Follow-up',
  },
} as const;
