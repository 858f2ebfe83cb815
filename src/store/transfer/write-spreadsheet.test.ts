import { serializeBatchesCsv } from '@/formats/spreadsheet/serialize-batches-csv';
import { buildBatch } from '@test/support/builders';
import { openPhone, TRANSFER_FILE } from '@test/support/transfer';

import { writeSpreadsheet } from './write-spreadsheet';

test('a log written in several chunks has one header row', async () => {
  const batches = Array.from({ length: 60 }, (_, index) => buildBatch({ name: `Batch ${index}` }));
  const { services, store } = await openPhone({ batches });
  await writeSpreadsheet(store, TRANSFER_FILE);
  expect(services.fileStorage.readFile(TRANSFER_FILE).toString()).toBe(
    serializeBatchesCsv(batches, store.state.settings, store.state.today),
  );
});
