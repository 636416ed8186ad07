import { MINUTE_MS } from '@fingerpost/domain/time/calendar';

/** Returns the timestamp that is `minutes` after the server's current time. */
export function getRelativeTime(server, minutes) {
  return new Date(server.context.clock.getTime().getTime() + minutes * MINUTE_MS).toISOString();
}

export function postReadings(server, readings) {
  return server.visitor
    .post('/api/parking-readings')
    .set('Authorization', `Bearer ${server.context.settings.PARKING_SENSOR_KEY}`)
    .send(readings);
}
