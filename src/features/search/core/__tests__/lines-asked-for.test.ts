import { linesAskedFor } from '../lines-asked-for';

it.each([
  ['fire', ['fire']],
  ['Fire brigade', ['fire']],
  ['दमकल', ['fire']],
  ['आगो', ['fire']],
  ['POLICE!', ['police']],
  ['call the police', ['police']],
  ['प्रहरी', ['police']],
  ['पुलिस', ['police']],
  ['amb', ['ambulance']],
  ['एम्बुलेन्स', ['ambulance']],
  ['fire ambulance', ['ambulance', 'fire']],
  ['po', []],
  ['bus station', []],
  ['first aid', []],
  ['', []],
])('offers for "%s" the lines %j', (query, lines) => {
  expect(linesAskedFor(query)).toEqual(lines);
});
