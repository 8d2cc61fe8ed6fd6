import type {UploadSource} from '../services/files';

type UploadOptions<Fields> = {
  body: Fields & {file: string};
  bodySerializer(): FormData;
};

/** Returns the `ApiClient` options of a multipart request that has `source` as its `file`. */
export function createUploadOptions<Fields extends Record<string, string>>(
  source: UploadSource,
  fields: Fields,
): UploadOptions<Fields> {
  return {
    // OpenAPI types a binary part as a string. The serializer supplies the real part.
    body: {...fields, file: ''},
    bodySerializer() {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        form.append(name, value),
      );
      source.appendToForm(form, 'file');
      return form;
    },
  };
}
