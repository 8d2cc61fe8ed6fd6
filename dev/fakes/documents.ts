import type {
  DocumentService,
  PickedDocument,
} from '../../src/services/documents';

const toPickedDocument = (file: File): PickedDocument => ({
  fileName: file.name,
  sizeBytes: file.size,
  appendToForm: (form, fieldName) => form.append(fieldName, file),
});

/** Opens the browser's file chooser. */
export function createFakeDocuments(): DocumentService {
  return {
    async pickSpreadsheet() {
      const input = document.createElement('input');
      Object.assign(input, {type: 'file', accept: '.csv,.xlsx', hidden: true});
      document.body.append(input);
      await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      input.remove();
      const file = input.files?.[0];
      return file ? toPickedDocument(file) : null;
    },
  };
}
