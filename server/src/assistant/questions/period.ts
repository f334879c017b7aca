export type Period =
  | { kind: 'half'; half: 1 | 2 }
  | { kind: 'window'; minuteCount: number }
  | { kind: 'range'; fromMinute: number; toMinute?: number }
  | { kind: 'sinceEvent'; event: 'goal' | 'redCard' };

export const RECENT_MINUTE_COUNT = 10;

const toWindow = (minuteCount: number): Period => ({ kind: 'window', minuteCount: Math.max(1, minuteCount) });

/** Tried in order against the question's words joined by spaces, with number words already converted. */
const PERIOD_PATTERNS: [RegExp, (first: number, second: number) => Period][] = [
  [
    /\b(?:between|from) (?:the |minutes? )?(\d+)\w* (?:minute )?(?:and|to) (?:the |minute )?(\d+)/,
    (first, second) => ({
      kind: 'range',
      fromMinute: Math.min(first, second),
      toMinute: Math.max(first, second),
    }),
  ],
  [/\b(?:last|past|previous) (\d+)\b(?! (?:games?|match|meetings?|results?))/, toWindow],
  [/\b(?:last|past) (?:quarter of an hour|quarter hour)/, () => toWindow(15)],
  [/\b(?:last|past) half (?:an )?hour/, () => toWindow(30)],
  [/\b(?:last|past) (?:few|couple(?: of)?) minutes/, () => toWindow(5)],
  [/\b(?:first|opening) (\d+)\b/, toMinute => ({ kind: 'range', fromMinute: 1, toMinute })],
  [/\b(?:since|after|from) (?:the |minute )?(\d+)(?!-)/, fromMinute => ({ kind: 'range', fromMinute })],
  [
    /\b(?:before|until|by) (?:the |minute )?(\d+)(?!-)/,
    toMinute => ({ kind: 'range', fromMinute: 1, toMinute }),
  ],
  [/\b(?:since|after) the hour/, () => ({ kind: 'range', fromMinute: 60 })],
  [
    /\b(?:since|after) (?:\w+ ){1,2}(?:goal|scored|equali[sz]er|opener)/,
    () => ({ kind: 'sinceEvent', event: 'goal' }),
  ],
  [/\b(?:since|after) the (?:red|sending off)/, () => ({ kind: 'sinceEvent', event: 'redCard' })],
  [
    /\bsecond (?:half|period)|\b2 h\b|\b(?:since|after) (?:the )?(?:half ?time|ht|break|interval|restart)/,
    () => ({ kind: 'half', half: 2 }),
  ],
  [
    /\b(?:first|opening) (?:half|period)|\b1 h\b|\b(?:before|at|by) (?:the )?(?:half ?time|ht|break|interval)/,
    () => ({ kind: 'half', half: 1 }),
  ],
  [/\b(?:lately|recently|just now|just happened)\b/, () => toWindow(RECENT_MINUTE_COUNT)],
];

export function findPeriod(text: string): Period | undefined {
  for (const [pattern, createPeriod] of PERIOD_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return createPeriod(Number(match[1]), Number(match[2]));
  }
  return undefined;
}
