import { createBackupFile, parseBackupNames, selectExpiredBackups } from './backup-files';

const SERIES_ID = '11111111-1111-4111-8111-111111111111';
const OTHER_SERIES_ID = '22222222-2222-4222-8222-222222222222';

const buildBackup = (day, hour, seriesId = SERIES_ID) =>
  createBackupFile(new Date(2027, 0, day, hour), seriesId);

test('a name has the UTC time and the series id', () => {
  expect(createBackupFile(new Date('2027-01-11T08:12:05.120Z'), SERIES_ID).name).toBe(
    `homebrew-2027-01-11T08-12-05-120Z-${SERIES_ID}.json`,
  );
});

test('names parse back to their backups, newest first', () => {
  const [older, newer] = [buildBackup(9, 10), buildBackup(11, 10, OTHER_SERIES_ID)];
  expect(parseBackupNames([older.name, newer.name])).toEqual([newer, older]);
});

test.each([
  'recipes.json',
  'homebrew-2027-01-11.json',
  `Copy of homebrew-2027-01-11T08-12-05-120Z-${SERIES_ID}.json`,
  `homebrew-2027-01-11T08-12-05-120Z-${SERIES_ID} 2.json`,
  `homebrew-2027-13-41T08-12-05-120Z-${SERIES_ID}.json`,
])('%s is not a backup', (name) => {
  expect(parseBackupNames([name])).toEqual([]);
});

test('only the last backup of a local day is retained', () => {
  const backups = [
    buildBackup(11, 23),
    buildBackup(11, 1),
    buildBackup(10, 23),
    buildBackup(10, 1),
  ];
  expect(selectExpiredBackups(backups, backups[0])).toEqual([backups[1], backups[3]]);
});

test('the three latest days with a backup are retained, however far apart', () => {
  const backups = [30, 20, 10, 9, 1].map((day) => buildBackup(day, 12));
  expect(selectExpiredBackups(backups, backups[0])).toEqual([backups[3], backups[4]]);
});

test('backups of another series neither expire nor count', () => {
  const otherBackups = [11, 10, 9, 8].map((day) => buildBackup(day, 9, OTHER_SERIES_ID));
  const backups = [buildBackup(11, 12), ...otherBackups, buildBackup(2, 12), buildBackup(1, 12)];
  expect(selectExpiredBackups(backups, backups[0])).toEqual([]);
});

test('the new backup is retained after the clock was set back', () => {
  const backups = [22, 21, 20, 11].map((day) => buildBackup(day, 12));
  expect(selectExpiredBackups(backups, backups[3])).toEqual([backups[2]]);
});
