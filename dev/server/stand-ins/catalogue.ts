import { setTimeout as sleep } from 'node:timers/promises';
import { html } from '@fingerpost/domain/html';
import { normalizeText } from '@fingerpost/domain/text';
import { Router } from 'express';
import type { Faults } from '../faults';
import { SAMPLE_CATALOGUE } from '../sample/catalogue';

const ITEMS = SAMPLE_CATALOGUE.map(([title, author, recordType, isOnShelf], index) => ({
  id: `b${101 + index}`,
  title,
  author,
  recordType,
  isOnShelf,
}));

function buildField(tag: string, subfields: Record<string, string>): string {
  const content = Object.entries(subfields).map(
    ([code, value]) => html`<subfield code="${code}">${value}</subfield>`.source,
  );
  return `<datafield tag="${tag}">${content.join('')}</datafield>`;
}

function buildRecord({ id, title, author, recordType, isOnShelf }: (typeof ITEMS)[number]): string {
  const fields = [
    buildField('100', { a: author }),
    buildField('245', { a: `${title} /` }),
    isOnShelf === null ? '' : buildField('952', { p: id, q: isOnShelf ? '' : '2099-01-01' }),
    buildField('999', { c: id }),
  ];
  return `<record><recordData><record><leader>00000n${recordType}m a2200000 a 4500</leader>${fields.join('')}</record></recordData></record>`;
}

/** Answers SRU searches at `/sru` as Koha does, from a fixed list, and serves a page for each item. */
export function createCatalogueRouter(faults: Faults): Router {
  return Router()
    .get('/sru', async (request, response) => {
      await sleep(faults.catalogueDelayMs);
      const words = normalizeText(/"(.*)"/.exec(String(request.query.query))?.[1] ?? '').split(' ');
      const hits = ITEMS.filter(({ title, author }) =>
        words.every((word) => normalizeText(`${title} ${author}`).includes(word)),
      );
      response
        .type('xml')
        .send(
          `<searchRetrieveResponse><records>${hits.map(buildRecord).join('')}</records></searchRetrieveResponse>`,
        );
    })
    .get('/items/:id', (request, response) => {
      const item = ITEMS.find(({ id }) => id === request.params.id);
      response.send(
        html`<!doctype html><title>Wattle Cove Library</title>
          <h1>${item?.title}</h1>
          <p>${item?.author}</p>`.source,
      );
    });
}
