// Sums on times of day, HH:mm, which wrap at midnight.

const DAY_MINUTES = 24 * 60;

export const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function timeAfter(time: string, minutes: number): string {
  const total = (minutesOf(time) + minutes + DAY_MINUTES) % DAY_MINUTES;
  return [Math.floor(total / 60), total % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
