import { createI18n } from '@core/i18n/createI18n';
import { describeTierRange, getTierName, searchGames } from './games';

const games = ['Counter-Strike 2', 'League of Legends', 'Valorant'].map(name => ({ name }));

test.each([
  ['counter strike', 'Counter-Strike 2'],
  [' CS2 ', 'Counter-Strike 2'],
  ['lol', 'League of Legends'],
  ['ＶＡＬ', 'Valorant'],
])('%j finds %s', (query, name) => {
  expect(searchGames(games, query)).toEqual([{ name }]);
});

describe('in German', () => {
  const { t } = createI18n(['de']);

  test.each([
    ['Grandmaster', 'Großmeister'],
    ['Under 5,000', 'Unter 5.000'],
    ['10,000+', '10.000+'],
  ])('the tier %s is named %s', (tier, expected) => {
    expect(getTierName(t, { tiers: [tier] }, 0)).toBe(expected);
  });

  test.each(['Obsidian', 'Div. 1: Elite'])("the unknown tier %j keeps the backend's name", tier => {
    expect(getTierName(t, { tiers: [tier] }, 0)).toBe(tier);
  });

  test.each([
    [0, 'Eisen bis Silber'],
    [1, 'Eisen bis Diamant'],
    [2, 'Silber bis Diamant'],
  ])('tier %i matches %s', (tierIndex, expected) => {
    expect(describeTierRange(t, { tiers: ['Iron', 'Silver', 'Diamond'] }, tierIndex)).toBe(
      expected,
    );
  });
});
