import { formatAccountNumber, formatBirthDate, formatBranch, formatCnpj } from './masks';

test.each([
  ['12abc34501de35', '12.ABC.345/01DE-35', formatCnpj],
  ['25031985', '25/03/1985', formatBirthDate],
  ['2/5/1985', '02/05/1985', formatBirthDate],
  ['25/0', '25/0', formatBirthDate],
  ['1234', '1234', formatBranch],
  ['1234x', '1234-X', formatBranch],
  ['123-4', '0123-4', formatBranch],
  ['56.789-x', '56789-X', formatAccountNumber],
  ['5678-90', '56789-0', formatAccountNumber],
])('masks %s as %s', (text, expectedText, formatText) => {
  expect(formatText(text)).toBe(expectedText);
});
