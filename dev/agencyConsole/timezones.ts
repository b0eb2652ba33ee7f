/** Returns a timezone in which the current hour is `hour`, for data that suits any time of day. */
export function getTimezoneAtHour(hour: number): string {
  // Etc/GMT zones run from -12 to +11 here, and their sign is the opposite of the UTC offset.
  const hoursBehindUtc = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
