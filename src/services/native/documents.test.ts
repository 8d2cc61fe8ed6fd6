import {pick} from '@react-native-documents/picker';
import {nativeDocuments} from './documents';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: {},
}));

const uri = 'content://downloads/1';

test('returns the name and size of the document', async () => {
  pick.mockResolvedValue([{uri, name: 'a.csv', type: 'text/csv', size: 42}]);
  expect(await nativeDocuments.pickSpreadsheet()).toMatchObject({
    fileName: 'a.csv',
    sizeBytes: 42,
  });
});

test('a document without metadata still makes a valid upload part', async () => {
  pick.mockResolvedValue([{uri, name: null, type: null, size: null}]);
  const form = {append: jest.fn()};
  const spreadsheet = await nativeDocuments.pickSpreadsheet();
  spreadsheet.appendToForm(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri,
    name: 'spreadsheet',
    type: 'application/octet-stream',
  });
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await nativeDocuments.pickSpreadsheet()).toBeNull();
});

test('rejects on any other error', async () => {
  const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
  pick.mockRejectedValue(error);
  await expect(nativeDocuments.pickSpreadsheet()).rejects.toBe(error);
});
