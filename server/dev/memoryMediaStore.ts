import type {MediaStore} from '../src/modules/media/mediaStore';

export function createMemoryMediaStore(
  files = new Map<string, Buffer>(),
): MediaStore {
  return {
    async writeFile(businessId, fileName, content) {
      files.set(`${businessId}/${fileName}`, content);
    },
    async readFile(businessId, fileName) {
      const content = files.get(`${businessId}/${fileName}`);
      if (!content) {
        throw new Error(`Business ${businessId} has no file ${fileName}.`);
      }
      return content;
    },
    async deleteBusinessFiles(businessId) {
      [...files.keys()]
        .filter(key => key.startsWith(`${businessId}/`))
        .forEach(key => files.delete(key));
    },
  };
}
