import batchReader from './BatchReader.json';
import { compileBatchReader } from './compileBatchReader';

// After editing the contract: npm run build:contract --workspace chain
test('the committed bytecode matches BatchReader.sol', () => {
  expect(batchReader.bytecode).toBe(compileBatchReader());
});
