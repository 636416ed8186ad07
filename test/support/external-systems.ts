import { NO_FAULTS } from '@fingerpost/dev/faults';
import { createCatalogueRouter } from '@fingerpost/dev/stand-ins/catalogue';
import { startMailCatcher } from '@fingerpost/dev/stand-ins/mail-catcher';
import { createTileRouter } from '@fingerpost/dev/stand-ins/map-tiles';
import { startHttpServer } from '@fingerpost/server/http-server';
import express from 'express';

/** Starts a loopback mail server, push relay, catalogue and tile server for a production server to call. */
export async function startExternalSystems() {
  const mailCatcher = await startMailCatcher();
  const pushes = [];
  let isRelayAvailable = true;

  const app = express()
    .use('/catalogue', createCatalogueRouter(NO_FAULTS))
    .use('/tiles', createTileRouter())
    .post('/api/push', express.json({ limit: '10mb' }), ({ body }, response) => {
      if (!isRelayAvailable) return response.sendStatus(503);
      const received = body.notifications.flatMap(({ tokens, title, message }) =>
        tokens.map((token) => ({ token, title, body: message })),
      );
      pushes.push(...received);
      response.json({ counts: received.length, logs: [], success: 'ok' });
    });
  const httpServer = await startHttpServer(app, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${httpServer.port}`;

  return {
    mail: mailCatcher.messages,
    pushes,
    settings: {
      SMTP_URL: mailCatcher.url,
      PUSH_RELAY_URL: url,
      MAP_TILE_URL: `${url}/tiles/{z}/{x}/{y}.svg`,
      CATALOGUE_SRU_URL: `${url}/catalogue/sru`,
      CATALOGUE_ITEM_URL: `${url}/catalogue/items/{id}`,
    },
    setIsMailAvailable: mailCatcher.setIsAvailable,
    setIsRelayAvailable: (isAvailable) => (isRelayAvailable = isAvailable),
    stop: () => Promise.all([httpServer.stop(), mailCatcher.stop()]),
  };
}
