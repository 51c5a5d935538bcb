import { createSlots, suggestSlotTimes, updateSlot } from './slots';

const mondayMorning = { id: 'morning', weekday: 1, startTime: '09:00', endTime: '12:00' };
const mondayAfternoon = { id: 'afternoon', weekday: 1, startTime: '14:00', endTime: '18:00' };

function createSlot(fields) {
  return createSlots({ input: { slots: [{ ...mondayAfternoon, ...fields }] }, existingSlots: [mondayMorning] });
}

describe('createSlots', () => {
  test.each([
    ['is adjacent to another', { startTime: '12:00' }],
    ['has the same times on another weekday', { weekday: 2, startTime: '09:00' }],
    ['ends at 24:00', { endTime: '24:00' }],
  ])('accepts a slot that %s', (_name, fields) => {
    expect(createSlot(fields)).toMatchObject([{ type: 'insert', row: fields }]);
  });

  test.each(['13:00', '14:00'])('refuses the end %s for the start 14:00', (endTime) => {
    expect(() => createSlot({ endTime })).toThrow('endTime must be after startTime 14:00');
  });

  test('refuses a slot that overlaps an existing one', () => {
    expect(() => createSlot({ startTime: '11:59' })).toThrow('overlaps slot morning');
  });

  test('refuses two new slots that overlap each other', () => {
    const slots = [mondayMorning, { ...mondayMorning, id: 'copy' }];

    expect(() => createSlots({ input: { slots }, existingSlots: [] })).toThrow('overlaps slot copy');
  });
});

describe('updateSlot', () => {
  const parameters = { slot: mondayMorning, existingSlots: [mondayMorning, mondayAfternoon] };

  test('does not compare the slot with itself', () => {
    expect(updateSlot({ ...parameters, input: { endTime: '13:00' } })).toMatchObject([
      { fields: { endTime: '13:00' } },
    ]);
  });

  test('refuses an end inside the next slot', () => {
    expect(() => updateSlot({ ...parameters, input: { endTime: '15:00' } })).toThrow('overlaps slot afternoon');
  });

  test('refuses a start after the stored end', () => {
    expect(() => updateSlot({ ...parameters, input: { startTime: '13:00' } })).toThrow('endTime must be after');
  });
});

test.each([
  [[], { startTime: '09:00', endTime: '17:00' }],
  [[mondayMorning], { startTime: '13:00', endTime: '15:00' }],
  [[{ ...mondayAfternoon, endTime: '22:00' }], { startTime: '23:00', endTime: '24:00' }],
])('after the slots %j the suggested times are %j', (existingSlots, expectedTimes) => {
  expect(suggestSlotTimes(existingSlots, [1])).toEqual(expectedTimes);
});
