import { execFileSync } from 'node:child_process';
import { formatTime, nextOccurrence, timeOfDay, toClockFace } from './reminder.js';
import { reminderCalendar } from './reminderCalendar.js';

/** Jest cannot change its own time zone. */
function nextIn(zone, time, now) {
  const script = `
    import { nextOccurrence } from './src/utils/journal/reminder.js';
    console.log(nextOccurrence('${time}', new Date('${now}')).toISOString());`;
  const options = { env: { TZ: zone }, encoding: 'utf8' };
  return execFileSync(process.execPath, ['--input-type=module', '-e', script], options).trim();
}

test.each([
  ['later today', 'Asia/Kolkata', '07:00', '2027-01-05T00:00Z', '2027-01-05T01:30'],
  ['tomorrow once it has come', 'Asia/Kolkata', '07:00', '2027-01-05T01:30Z', '2027-01-06T01:30'],
  ['23 hours on in spring', 'America/New_York', '07:00', '2027-03-13T12:00Z', '2027-03-14T11:00'],
  ['25 hours on in autumn', 'America/New_York', '07:00', '2027-11-06T11:00Z', '2027-11-07T12:00'],
  ['never in a skipped hour', 'America/New_York', '02:30', '2027-03-13T12:00Z', '2027-03-15T06:30'],
  ['in the new year', 'Pacific/Auckland', '00:00', '2027-12-31T10:59Z', '2027-12-31T11:00'],
])('the next reminder is %s', (_name, zone, time, now, expected) => {
  expect(nextIn(zone, time, now)).toBe(`${expected}:00.000Z`);
});

test.each(['25:00', 'soon', '7:5'])('%s is refused as a time', (time) => {
  expect(() => nextOccurrence(time, new Date())).toThrow('is not a time of day');
});

test('a time comes back from a picker as it went in', () => {
  expect(timeOfDay(toClockFace('00:05'))).toBe('00:05');
  expect(formatTime('21:30')).toBe('9:30\u00a0pm');
});

describe('the calendar file', () => {
  const appLink = `https://${'long,name.'.repeat(12)}example.org/`;
  const fileAt = (now, time = '06:30') => reminderCalendar({ time, appLink, now });
  const unfolded = (file) => file.replaceAll('\r\n ', '').split('\r\n');
  const valueOf = (file, name) => file.match(new RegExp(`^${name}:(.*)`, 'm'))[1];
  const first = fileAt(new Date(2027, 0, 5, 12));

  test('repeats daily at a floating time, with an alarm and a link', () => {
    expect(unfolded(first)).toEqual(
      expect.arrayContaining([
        'DTSTART:20270106T063000',
        expect.stringMatching(/^DTSTAMP:\d{8}T\d{6}Z$/),
        'RRULE:FREQ=DAILY',
        'TRIGGER:PT0S',
        `URL:${appLink}`,
        `DESCRIPTION:Today’s verse is ready. ${appLink.replaceAll(',', '\\,')}`,
      ]),
    );
  });

  test('ends every line with CRLF, within 75 bytes', () => {
    expect(first).toMatch(/^([^\r\n]+\r\n)+$/);
    expect(first.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  test('is a later version of the same event when it is made again', () => {
    const second = fileAt(new Date(2027, 0, 6, 12), '21:00');
    expect(valueOf(second, 'UID')).toBe(valueOf(first, 'UID'));
    expect(Number(valueOf(second, 'SEQUENCE'))).toBeGreaterThan(Number(valueOf(first, 'SEQUENCE')));
  });
});
