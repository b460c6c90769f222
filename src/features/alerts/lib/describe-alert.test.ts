import { buildAlert } from '../../../../dev/testing/alert-fixtures';
import {
  describeOverdueChecks,
  formatAlertPeriod,
  formatCoveredPlaces,
  splitParagraphs,
} from './describe-alert';

const NOW = Date.parse('2027-01-11T20:14:00Z');

describe('formatAlertPeriod', () => {
  test.each([
    [{}, 'until Wed 7 AM'],
    [{ effective: '2027-01-12T00:00:00Z' }, 'from 6:00 PM until Wed 7 AM'],
    [{ source: 'city' as const }, 'posted 2 hr ago'],
    [{ source: 'city' as const, isSnowEmergency: true }, 'until Wed 7 AM'],
  ])('formats %j in the city time zone', (fields, expected) => {
    expect(formatAlertPeriod(buildAlert(fields), NOW, 'America/Chicago')).toBe(expected);
  });
});

describe('formatCoveredPlaces', () => {
  const ring = [
    [0, 0],
    [2, 0],
    [2, 2],
    [0, 2],
    [0, 0],
  ];
  const home = { label: 'Home', point: { lat: 1, lng: 1 } };
  const work = { label: 'Work', point: { lat: 1.5, lng: 1 } };
  const position = { label: 'your location', point: { lat: 5, lng: 5 } };

  test('names only the places inside the area', () => {
    const alert = buildAlert({ areaRings: [ring] });

    expect(formatCoveredPlaces(alert, [position, home, work])).toBe('Includes Home and Work');
  });

  test('returns null for a citywide alert', () => {
    expect(formatCoveredPlaces(buildAlert(), [home])).toBeNull();
  });
});

describe('describeOverdueChecks', () => {
  const checkTimes = { weather: '2027-01-11T19:59:00Z', city: '2027-01-11T19:58:00Z' };

  test('names only the source checked over 15 minutes ago', () => {
    expect(describeOverdueChecks(checkTimes, 'all', NOW)).toBe(
      'City notices were last checked 16 min ago.',
    );
  });

  test('ignores a source that the filter hides', () => {
    expect(describeOverdueChecks(checkTimes, 'weather', NOW)).toBeNull();
  });

  test('reports a source that was never checked', () => {
    expect(describeOverdueChecks({ ...checkTimes, weather: null }, 'weather', NOW)).toBe(
      'Weather alerts haven’t been checked yet.',
    );
  });
});

test('splitParagraphs separates leading labels', () => {
  expect(splitParagraphs('What: Snow.\n\nAt 3:15 PM: sleet.')).toEqual([
    { label: 'What', text: 'Snow.' },
    { label: null, text: 'At 3:15 PM: sleet.' },
  ]);
});
