import { format, isToday } from "date-fns";

/** "Jan 8, 2:05 PM", in the device's time zone. */
export function formatDateTime(timestamp: string): string {
  return format(timestamp, "MMM d, p");
}

/** "2:05 PM" for today, and "Jan 8" for any other day. */
export function formatShortTime(timestamp: string): string {
  return format(timestamp, isToday(timestamp) ? "p" : "MMM d");
}

/** "today, 2:05 PM" for today, and "Jan 8, 2:05 PM" for any other day. */
export function formatTimeWithDay(timestamp: string): string {
  return isToday(timestamp) ? `today, ${format(timestamp, "p")}` : formatDateTime(timestamp);
}
