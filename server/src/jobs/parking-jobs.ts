import { pollParkingFeed } from '../services/parking/feed-polling';
import { pruneParkingHistory } from '../services/parking/history';
import type { ScheduledJob } from './scheduled-job';

export const PARKING_JOBS: ScheduledJob[] = [
  { name: 'poll_parking_feed', schedule: '* * * * *', runsAtStart: true, run: pollParkingFeed },
  { name: 'prune_parking_history', schedule: '40 * * * *', run: pruneParkingHistory },
];
