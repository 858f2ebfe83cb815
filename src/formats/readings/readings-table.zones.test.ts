import { previewReadings } from '@test/support/external-import';

test('a time under a UTC header is converted to the local time', async () => {
  const { readings } = await previewReadings('Timestamp (UTC),SG\n2026-03-14 23:30:00,1.050');
  expect(new Date(readings[0].takenAt).toISOString()).toBe('2026-03-14T23:30:00.000Z');
});
