import { addInterval, formatWeekdayList, suggestCourtName } from './courtForm';

test.each([
  ['Areia 1', ['Areia 1', 'Areia 2'], 'Areia 3'],
  ['Central', ['Central'], 'Central 2'],
  ['7', ['7'], '8'],
  ['x'.repeat(60), [], `${'x'.repeat(58)} 2`],
])('the name suggested after "%s" is the next free one', (name, takenNames, expectedName) => {
  const courts = takenNames.map(takenName => ({ name: takenName }));

  expect(suggestCourtName(name, courts)).toBe(expectedName);
});

test.each([
  [[1, 2, 3, 4, 5], 'Seg a sex'],
  [[0, 6], 'Sáb e dom'],
  [[0, 5, 6], 'Sex a dom'],
  [[1, 3, 5], 'Seg, qua e sex'],
  [[2], 'Ter'],
  [[0, 1, 2, 3, 4, 5, 6], 'Todos os dias'],
])('weekdays %j read "%s"', (weekdays, expectedText) => {
  expect(formatWeekdayList(weekdays)).toBe(expectedText);
});

test.each([
  ['07:00', '23:00', ['07:00', '12:00', '14:00', '23:00']],
  ['06:00', '01:00', ['06:00', '12:00', '14:00', '01:00']],
  ['08:00', '12:30', ['08:00', '12:30', '13:30', '14:30']],
])('an interval added to %s–%s does not overlap it', (open, close, expectedTimes) => {
  expect(addInterval([{ open, close }]).flatMap(Object.values)).toEqual(expectedTimes);
});
