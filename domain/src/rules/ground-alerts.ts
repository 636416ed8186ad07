import { groupItems, type NonEmptyArray } from '../grouping';
import type { Profile } from '../records/account';
import { type Ground, GROUND_STATUS_LABELS } from '../records/grounds';
import { formatList } from '../text';
import type { VillageTime } from '../time/calendar';
import { formatNextInspection } from './ground-condition';

export const GROUNDS_PATH = '/grounds';

export type Subscriber = Pick<Profile, 'id' | 'alert_ground_ids'>;

export interface GroundAlert {
  title: string;
  lines: string[];
}

export function isAlertDue(previous: Ground, current: Ground): boolean {
  return previous.status !== current.status || previous.note !== current.note;
}

/** Groups subscribers by the changed grounds that they chose, so that each group shares one message. */
export function groupSubscribers(subscribers: Subscriber[], changedGroundIds: string[]) {
  const selectGroundIds = ({ alert_ground_ids }: Subscriber) =>
    changedGroundIds.filter((id) => alert_ground_ids?.includes(id) ?? true);
  return [...groupItems(subscribers, (subscriber) => selectGroundIds(subscriber).join()).values()]
    .map((group) => ({ groundIds: selectGroundIds(group[0]), profileIds: group.map(({ id }) => id) }))
    .filter(({ groundIds }) => groundIds.length > 0);
}

function formatStatusSentence(grounds: NonEmptyArray<Ground>, subject: string): string {
  const status = GROUND_STATUS_LABELS[grounds[0].status].toLowerCase();
  return `${subject} ${grounds.length === 1 ? 'is' : 'are'} ${status}`;
}

function formatAlertTitle(grounds: Ground[]): string {
  const [group, ...otherGroups] = groupItems(grounds, ({ status }) => status).values();
  if (!group || otherGroups.length > 0) return `Update on ${grounds.length} grounds`;
  return formatStatusSentence(group, group.length === 1 ? group[0].name : `${group.length} grounds`);
}

function joinSentences(sentences: string[]): string {
  return sentences.map((sentence) => (/[.!?]$/.test(sentence) ? sentence : `${sentence}.`)).join(' ');
}

function formatDetails(ground: Ground, time: VillageTime): string[] {
  return [ground.note, formatNextInspection(ground, time)].filter((sentence) => sentence !== null);
}

/** Grounds with the same status and details share a line. */
export function buildGroundAlert(grounds: Ground[], time: VillageTime): GroundAlert {
  const title = formatAlertTitle(grounds);
  const groups = groupItems(grounds, (ground) => [ground.status, ...formatDetails(ground, time)].join());
  const lines = [...groups.values()].map((group) => {
    const statusSentence = formatStatusSentence(group, formatList(group.map(({ name }) => name)));
    const details = formatDetails(group[0], time);
    // The title is repeated only when the line would otherwise be empty.
    return joinSentences(
      statusSentence === title && details.length > 0 ? details : [statusSentence, ...details],
    );
  });
  return { title, lines };
}
