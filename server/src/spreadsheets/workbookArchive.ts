import {setImmediate} from 'node:timers/promises';
import {SaxesParser} from 'saxes';
import {Open} from 'unzipper-esm';
import {assertSizeLimit, MAX_UNPACKED_BYTES} from './sheet';

const MAX_ELEMENT_DEPTH = 100;

export type XmlElement = {
  name: string;
  attributes: Record<string, string>;
  text: string;
};

/** Keyed by `parent/element`, without namespace prefixes. A handler runs at the element's end tag. */
type ElementHandlers = Record<string, (element: XmlElement) => void>;

export type WorkbookArchive = {
  parsePart(path: string, handlers: ElementHandlers): Promise<void>;
};

async function parseXml(
  chunks: Buffer[],
  handlers: ElementHandlers,
): Promise<void> {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  const appendText = (text: string): void => {
    const element = openElements.at(-1);
    if (element) {
      element.text += text;
    }
  };
  parser.on('opentag', ({name, attributes}) => {
    const localName = name.slice(name.indexOf(':') + 1);
    openElements.push({name: localName, attributes, text: ''});
    assertSizeLimit(openElements.length, MAX_ELEMENT_DEPTH, 'nested elements');
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const element = openElements.pop();
    const parent = openElements.at(-1);
    if (element && parent) {
      handlers[`${parent.name}/${element.name}`]?.(element);
    }
  });

  const decoder = new TextDecoder();
  for (const chunk of chunks) {
    parser.write(decoder.decode(chunk, {stream: true}));
    // Lets other requests run.
    await setImmediate();
  }
  parser.close();
}

/** Opens an .xlsx file. Only the parts that are parsed are unpacked, and they share the size limit. */
export async function openWorkbookArchive(
  content: Buffer,
): Promise<WorkbookArchive> {
  const {files} = await Open.buffer(content);
  let byteCount = 0;

  async function unpackPart(path: string): Promise<Buffer[]> {
    const file = files.find(candidate => candidate.path === path);
    if (!file) {
      throw new Error(`The archive has no part ${path}.`);
    }
    const chunks: Buffer[] = [];
    // The size that an archive declares may be false, so the inflated bytes are counted.
    for await (const chunk of file.stream()) {
      byteCount += chunk.length;
      assertSizeLimit(byteCount, MAX_UNPACKED_BYTES, 'bytes');
      chunks.push(chunk);
    }
    return chunks;
  }

  return {
    parsePart: async (path, handlers) =>
      parseXml(await unpackPart(path), handlers),
  };
}
