import { searchGames } from './games';

const games = ['Counter-Strike 2', 'League of Legends', 'Valorant'].map(name => ({ name }));

test.each([
  ['counter strike', 'Counter-Strike 2'],
  [' CS2 ', 'Counter-Strike 2'],
  ['lol', 'League of Legends'],
  ['ＶＡＬ', 'Valorant'],
])('%j finds %s', (query, name) => {
  expect(searchGames(games, query)).toEqual([{ name }]);
});
