import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type {DocumentService} from '../documents';

// Some Android document providers report a CSV file as plain text or as XLS.
const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.xls,
  types.plainText,
].flat();

export const nativeDocuments: DocumentService = {
  async pickSpreadsheet() {
    try {
      const [{uri, name, type, size}] = await pick({
        mode: 'import',
        type: SPREADSHEET_TYPES,
      });
      const fileName = name ?? 'spreadsheet';
      return {
        fileName,
        sizeBytes: size,
        appendToForm: (form, fieldName) =>
          form.append(fieldName, {
            uri,
            name: fileName,
            // Android fails a request whose file part has no content type.
            type: type ?? 'application/octet-stream',
          }),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
