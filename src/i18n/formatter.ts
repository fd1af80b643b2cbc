import { createDateFormatter, type DateFormatter } from './dates';
import { createTimeFormatter, type TimeFormatter } from './times';

export type Formatter = DateFormatter & TimeFormatter;

export function createFormatter(options: {
  regionCode: string | null;
  use24h: boolean;
}): Formatter {
  return { ...createDateFormatter(options.regionCode), ...createTimeFormatter(options.use24h) };
}
