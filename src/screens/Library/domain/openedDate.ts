// The interface is in English, so dates are too.
const DAY_FORMAT = new Intl.DateTimeFormat('en', {
  month: 'short',
  day: 'numeric',
});
const DAY_AND_YEAR_FORMAT = new Intl.DateTimeFormat('en', {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

export function formatOpenedDate(openedAt: Date, now: Date): string {
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (openedAt.toDateString() === now.toDateString()) {
    return 'Today';
  }
  if (openedAt.toDateString() === yesterday.toDateString()) {
    return 'Yesterday';
  }
  const format =
    openedAt.getFullYear() === now.getFullYear()
      ? DAY_FORMAT
      : DAY_AND_YEAR_FORMAT;
  return format.format(openedAt);
}
