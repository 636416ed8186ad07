import { Router, urlencoded } from 'express';
import type { Faults } from '../faults';
import { type ConsoleState, renderConsolePage } from './page';

export function createConsoleRouter(state: ConsoleState, resetVillage: () => Promise<void>): Router {
  return Router()
    .get('/', (_request, response) => {
      response.send(renderConsolePage(state).source);
    })
    .post('/faults', urlencoded(), ({ body }, response) => {
      Object.assign(state.faults, {
        delayMs: Number(body.delayMs ?? 0),
        isFailing: Boolean(body.isFailing),
        refusalStatus: Number(body.refusalStatus ?? 0),
        catalogueDelayMs: Number(body.catalogueDelayMs ?? 0),
      } satisfies Faults);
      response.redirect('/dev');
    })
    .post('/reset', async (_request, response) => {
      await resetVillage();
      state.mail.length = 0;
      state.pushes.length = 0;
      response.redirect('/dev');
    });
}
