import { type Document, DOMParser, type Element, onErrorStopParsing } from '@xmldom/xmldom';
import type JSZip from 'jszip';

/** Parses the entry at `path`, and throws if it is missing or not well-formed. */
export async function readXml(archive: JSZip, path: string): Promise<Document> {
  const entry = archive.file(path);
  if (entry === null) {
    throw new Error(`archive has no entry at path ${path}`);
  }
  return new DOMParser({ onError: onErrorStopParsing }).parseFromString(await entry.async('string'), 'text/xml');
}

export function findElements(xml: Document | Element, tagName: string): Element[] {
  return Array.from(xml.getElementsByTagName(tagName));
}
