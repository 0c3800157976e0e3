export type DurationUnit = 'hour' | 'minute' | 'second';

export interface DurationPart {
  value: number;
  unit: DurationUnit;
}

function splitDuration(durationMs: number): Record<DurationUnit, number> {
  const totalSeconds = Math.floor(durationMs / 1000);
  return {
    hour: Math.floor(totalSeconds / 3600),
    minute: Math.floor(totalSeconds / 60) % 60,
    second: totalSeconds % 60,
  };
}

/** Returns the non-zero parts, largest first and rounded down, or a zero of `smallestUnit`. */
export function getDurationParts(
  durationMs: number,
  smallestUnit: DurationUnit = 'second',
): DurationPart[] {
  const values = splitDuration(durationMs);
  const units: DurationUnit[] = ['hour', 'minute', 'second'];
  const parts = units
    .slice(0, units.indexOf(smallestUnit) + 1)
    .map((unit) => ({ value: values[unit], unit }))
    .filter(({ value }) => value > 0);
  return parts.length > 0 ? parts : [{ value: 0, unit: smallestUnit }];
}

/** Returns the smallest unit that keeps `durationMs` within two parts. */
export function getCompactUnit(durationMs: number): DurationUnit {
  return splitDuration(durationMs).hour > 0 ? 'minute' : 'second';
}

/** Returns `mm:ss`, or `h:mm:ss` from one hour on. */
export function formatTimer(durationMs: number): string {
  const { hour, minute, second } = splitDuration(durationMs);
  const timer = [minute, second].map((value) => String(value).padStart(2, '0')).join(':');
  return hour > 0 ? `${hour}:${timer}` : timer;
}
