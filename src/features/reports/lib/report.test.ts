import { applyReportEvent, isReportRecent, type Report } from './report';

function buildReport(id: string, time: string): Report {
  const observedAt = `2027-01-11T${time}:00Z`;
  return { id, zoneId: 'odd', lat: 43.07, lng: -89.39, status: 'open', note: '', observedAt };
}

const reports = [buildReport('newer', '20:10'), buildReport('older', '20:00')];

function listIdsAfterEvent(id: string, report: Report | null): string[] {
  return applyReportEvent(reports, { id, zoneId: 'odd', report }).map((item) => item.id);
}

test('applyReportEvent inserts a queued report by its observation time', () => {
  expect(listIdsAfterEvent('queued', buildReport('queued', '20:05'))).toEqual([
    'newer',
    'queued',
    'older',
  ]);
});

test('applyReportEvent does not duplicate a fetched report', () => {
  expect(listIdsAfterEvent('newer', buildReport('newer', '20:10'))).toEqual(['newer', 'older']);
});

test('applyReportEvent removes a hidden report', () => {
  expect(listIdsAfterEvent('newer', null)).toEqual(['older']);
});

test.each([
  ['2027-01-11T20:59:59Z', true],
  ['2027-01-11T21:00:00Z', false],
])('isReportRecent at %s is %s for a report of 20:00', (time, expected) => {
  expect(isReportRecent(buildReport('id', '20:00'), Date.parse(time))).toBe(expected);
});
