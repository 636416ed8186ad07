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

type NonEmptyArray<Item> = [Item, ...Item[]];

function groupItems<Item>(items: Item[], getKey: (item: Item) => string): NonEmptyArray<Item>[] {
  const groups = new Map<string, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

export function isAlertDue(previous: Ground, current: Ground): boolean {
  return previous.status !== current.status || previous.note !== current.note;
}

/** Groups subscribers by the changed grounds that they chose, so that each group shares one message. */
export function groupSubscribers(subscribers: Subscriber[], changedGroundIds: string[]) {
  const selectGroundIds = ({ alert_ground_ids }: Subscriber) =>
    changedGroundIds.filter((id) => alert_ground_ids?.includes(id) ?? true);
  return groupItems(subscribers, (subscriber) => selectGroundIds(subscriber).join())
    .map((group) => ({ groundIds: selectGroundIds(group[0]), profileIds: group.map(({ id }) => id) }))
    .filter(({ groundIds }) => groundIds.length > 0);
}

function formatStatusSentence(grounds: NonEmptyArray<Ground>, subject: string): string {
  const status = GROUND_STATUS_LABELS[grounds[0].status].toLowerCase();
  return `${subject} ${grounds.length === 1 ? 'is' : 'are'} ${status}`;
}

function formatAlertTitle(grounds: Ground[]): string {
  const [group, ...otherGroups] = groupItems(grounds, ({ status }) => status);
  if (!group || otherGroups.length > 0) return `Update on ${grounds.length} grounds`;
  return formatStatusSentence(group, group.length === 1 ? group[0].name : `${group.length} grounds`);
}

function formatAlertLine(grounds: NonEmptyArray<Ground>, time: VillageTime): string {
  const names = formatList(grounds.map(({ name }) => name));
  return [formatStatusSentence(grounds, names), grounds[0].note, formatNextInspection(grounds[0], time)]
    .filter((sentence) => sentence !== null)
    .map((sentence) => (/[.!?]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}

/** Grounds with the same status, note and inspection time share a line. */
export function buildGroundAlert(grounds: Ground[], time: VillageTime): GroundAlert {
  const groups = groupItems(grounds, ({ status, note, next_inspection_at }) =>
    [status, next_inspection_at, note].join(),
  );
  return { title: formatAlertTitle(grounds), lines: groups.map((group) => formatAlertLine(group, time)) };
}
