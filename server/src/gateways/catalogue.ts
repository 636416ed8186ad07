import type { LibraryItem } from '@fingerpost/domain/records/library';
import { MAX_LIBRARY_RESULTS } from '@fingerpost/domain/routes/library';
import { GatewayError } from './gateway-error';
import { fetchReplyBody } from './http-client';
import { readMarcRecord } from './marc';
import { findDescendants, getChildren, getText, parseXml, type XmlElement } from './xml';

const SYSTEM_NAME = 'The catalogue';

export interface CatalogueGateway {
  /** Rejects with a `GatewayError`. No hits is an empty array. */
  search(query: string): Promise<LibraryItem[]>;
}

interface SruOptions {
  url: string;
  /** Contains `{id}`. */
  itemUrl: string;
  index: string;
  timeoutMs?: number;
}

function buildSearchUrl({ url, index }: SruOptions, query: string): URL {
  const searchUrl = new URL(url);
  const parameters = {
    version: '1.2',
    operation: 'searchRetrieve',
    recordSchema: 'marcxml',
    startRecord: '1',
    maximumRecords: String(MAX_LIBRARY_RESULTS),
    // Without the `all` relation, Koha searches for the exact phrase.
    query: `${index} all "${query.replace(/[\\"*?^]/g, '\\$&')}"`,
  };
  for (const [name, value] of Object.entries(parameters)) searchUrl.searchParams.set(name, value);
  return searchUrl;
}

function findMarcRecords(document: XmlElement): XmlElement[] {
  const [response] = getChildren(document, 'searchRetrieveResponse');
  // A diagnostic inside `records` concerns that record alone, so only the response's own are errors.
  const [diagnostic] = getChildren(response ?? document, 'diagnostics').flatMap((list) =>
    getChildren(list, 'diagnostic'),
  );
  if (diagnostic) {
    const reason = getText(getChildren(diagnostic, 'message')[0]).slice(0, 200) || 'no reason given';
    throw new GatewayError(`${SYSTEM_NAME} reported an error (${reason}).`);
  }
  if (!response) throw new GatewayError(`${SYSTEM_NAME} sent a reply that is not an SRU search result.`);
  return findDescendants(response, 'recordData').flatMap((recordData) =>
    findDescendants(recordData, 'record'),
  );
}

export function createSruGateway(options: SruOptions): CatalogueGateway {
  return {
    async search(query) {
      const body = await fetchReplyBody(buildSearchUrl(options, query), {
        systemName: SYSTEM_NAME,
        timeoutMs: options.timeoutMs,
      });
      return findMarcRecords(parseXml(body, SYSTEM_NAME))
        .map(readMarcRecord)
        .filter(({ id }) => id !== '')
        .map((item) => ({ ...item, url: options.itemUrl.replaceAll('{id}', encodeURIComponent(item.id)) }));
    },
  };
}
