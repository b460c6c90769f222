import {
  buildDeadlineContext,
  buildRule,
  buildWindow,
  buildZoneFeature,
} from '../../../../dev/testing/zone-fixtures';
import { describeAlternateSide, describeSweeping } from './describe-attributes';
import { describeDeadline } from './describe-deadline';
import { getParkingDeadline, getZoneRules } from './get-parking-deadline';

const afternoon = [buildWindow('11 16:00', '11 17:30')];

function buildInput(rule, arrival, properties = {}) {
  const zone = buildZoneFeature('zone', { ruleIds: [rule.id], ...properties }).properties;
  const context = { ...buildDeadlineContext([rule], arrival), timeZone: 'America/Chicago' };
  return { zone, context, rules: getZoneRules(zone, context.ruleSet) };
}

function getText(ruleFields, arrival, properties) {
  const rule = buildRule({ kind: 'no_parking', windows: afternoon, ...ruleFields });
  const { zone, context } = buildInput(rule, arrival, properties);
  return describeDeadline(getParkingDeadline(zone, context), context);
}

describe('describeDeadline', () => {
  test('names the time, the ban and the towing', () => {
    expect(getText({ description: 'No stopping', isTowAway: true }, '11 14:00')).toEqual({
      overline: 'You can park until',
      headline: '4:00 PM today',
      reason: 'Then no stopping until 5:30 PM. Cars get towed.',
      summary: 'Park until 4:00 PM',
      tone: 'success',
    });
  });

  test('keeps the words of the sign and marks a partial ban', () => {
    const text = getText({ description: 'No parking on school days', isPartial: true }, '11 14:00');

    expect(text.reason).toBe('Then no parking on school days on part of this block until 5:30 PM.');
  });

  test('warns when less than 30 minutes remain', () => {
    expect(getText({}, '11 15:45').tone).toBe('warning');
  });

  test('says when a closed zone reopens', () => {
    expect(getText({}, '11 16:00')).toMatchObject({
      overline: 'No parking until',
      headline: '5:30 PM today',
      summary: 'Reopens 5:30 PM',
      tone: 'danger',
    });
  });

  test('leads with the meter check and puts the next restriction below it', () => {
    expect(getText({}, '11 14:00', { mayHaveMeter: true })).toMatchObject({
      headline: 'Check for a meter',
      reason: 'Move by 4:00 PM today at the latest: No parking.',
    });
  });
});

describe('attributes', () => {
  test.each([
    ['13 12:00', 'None today'],
    ['14 07:00', 'Today'],
    ['14 08:00', 'Right now'],
  ])('Thursday sweeping on %s reads "%s"', (arrival, expected) => {
    const rule = buildRule({ kind: 'sweeping', windows: [buildWindow('14 08:00', '14 12:00')] });
    const { rules, context } = buildInput(rule, arrival);

    expect(describeSweeping(rules, context).value).toBe(expected);
  });

  test.each([
    ['11 21:00', 'OK tonight'],
    ['12 00:30', 'OK tonight'],
    ['12 21:00', 'Closed tonight'],
    ['13 01:00', 'Closed now'],
    ['13 07:00', 'Not in effect'],
  ])('a side that closes on the 13th reads on %s "%s"', (arrival, expected) => {
    const rule = buildRule({ kind: 'alt_side', windows: [buildWindow('13 01:00', '13 07:00')] });
    const { zone, rules, context } = buildInput(rule, arrival);

    expect(describeAlternateSide(zone, rules, 'Nov 15–Mar 15', context).value).toBe(expected);
  });

  test('a sweeping sign that did not parse is never "None today"', () => {
    const rule = buildRule({
      kind: 'unparsed',
      description: 'Street sweeping: varies',
      windows: [],
    });
    const { rules, context } = buildInput(rule, '11 12:00');

    expect(describeSweeping(rules, context).value).toBe('Check the sign');
  });

  test('tomorrow night is not called tonight during the night in progress', () => {
    const rule = buildRule({ kind: 'alt_side', windows: [buildWindow('13 01:00', '13 07:00')] });
    const { zone, rules, context } = buildInput(rule, '12 02:00');

    expect(describeAlternateSide(zone, rules, 'Nov 15–Mar 15', context).value).toBe('OK tonight');
  });
});
