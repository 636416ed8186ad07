import { randomUUID } from 'node:crypto';
import type { Profile } from '@fingerpost/domain/records/account';
import { REPORT_STATUSES, type ReportCategory, type ReportStatus } from '@fingerpost/domain/records/reports';
import { DAY_MS } from '@fingerpost/domain/time/calendar';
import { categoryPolicyEntity, phoneCallEntity, reportNoteEntity } from '@fingerpost/server/db/entities/desk';
import {
  reportEntity,
  reportEventEntity,
  reportFollowerEntity,
  reportPhotoEntity,
} from '@fingerpost/server/db/entities/reports';
import type { Transaction } from '@fingerpost/server/db/executor';
import { upsertProfile } from '@fingerpost/server/db/queries/profiles';
import sharp from 'sharp';
import { SAMPLE_REPLY_TEMPLATES } from './council';
import { POTHOLE_DRAWING } from './drawings';
import { locateAddress, type StreetName } from './geography';
import { TEST_LOGINS } from './village';

type Reporter = 'resident' | 'neighbor' | 'caller';
type ReportSample = [
  reporter: Reporter,
  ageDays: number,
  status: ReportStatus,
  category: ReportCategory,
  streetNumber: number,
  street: StreetName,
  description: string,
];

const REPORT_SAMPLES: ReportSample[] = [
  ['neighbor', 74, 'resolved', 'tree', 30, 'Ridge Road', 'A fallen branch is blocking the footpath.'],
  ['neighbor', 66, 'resolved', 'pothole', 50, 'Quarry Road', 'The road edge has broken away by the gym.'],
  ['neighbor', 59, 'resolved', 'graffiti', 110, 'Ferry Road', 'Tags on the wharf shelter.'],
  ['neighbor', 57, 'resolved', 'dumping', 20, 'Market Lane', 'A fridge has been left in the lane.'],
  ['neighbor', 45, 'resolved', 'lighting', 80, 'Cove Parade', 'Two lights are out along the seawall.'],
  [
    'resident',
    38,
    'resolved',
    'lighting',
    41,
    'Banksia Avenue',
    'The street light outside the preschool flickers all night.',
  ],
  [
    'neighbor',
    36,
    'resolved',
    'pothole',
    90,
    'Wattle Street',
    'A pothole at the bus stop splashes everyone waiting.',
  ],
  ['neighbor', 30, 'resolved', 'other', 76, 'Ferry Road', 'The bubbler in the plaza will not turn off.'],
  [
    'resident',
    24,
    'rejected',
    'tree',
    35,
    'Banksia Avenue',
    'The gum tree next door drops branches on our shed.',
  ],
  ['neighbor', 22, 'resolved', 'dumping', 98, 'Quarry Road', 'Building rubble tipped at the reserve gate.'],
  [
    'neighbor',
    17,
    'in_progress',
    'lighting',
    60,
    'School Street',
    'The light over the pedestrian crossing is out.',
  ],
  [
    'neighbor',
    12,
    'acknowledged',
    'graffiti',
    66,
    'Market Lane',
    'Spray paint across the mural behind the deli.',
  ],
  [
    'caller',
    9,
    'resolved',
    'tree',
    52,
    'Church Street',
    'Roots have lifted the footpath and someone could trip.',
  ],
  [
    'resident',
    6,
    'in_progress',
    'pothole',
    59,
    'Wattle Street',
    'A deep pothole in the bike lane, about the size of a dinner plate. Riders swerve into traffic to miss it.',
  ],
  [
    'resident',
    3,
    'acknowledged',
    'dumping',
    33,
    'School Street',
    'Two mattresses and a broken cot on the nature strip.',
  ],
  [
    'neighbor',
    2,
    'submitted',
    'pothole',
    60,
    'Wattle Street',
    'Big hole in the road outside Joe’s. It is getting worse with the rain.',
  ],
  ['neighbor', 1, 'submitted', 'other', 92, 'Cove Parade', 'The gate of the playground no longer latches.'],
  ['resident', 0.3, 'submitted', 'graffiti', 48, 'Ferry Road', 'Fresh tags on the side wall of the library.'],
  [
    'neighbor',
    0.1,
    'submitted',
    'tree',
    70,
    'Grevillea Street',
    'A split limb is hanging over the footpath after last night’s wind.',
  ],
];

const CALLER = { caller_name: 'Margaret Olsen', caller_phone: '02 5550 0871' };

function buildReport(
  [reporter, ageDays, status, category, streetNumber, street, description]: ReportSample,
  now: string,
) {
  const id = randomUUID();
  const statuses: ReportStatus[] =
    status === 'rejected'
      ? ['submitted', status]
      : REPORT_STATUSES.slice(0, REPORT_STATUSES.indexOf(status) + 1);
  const stepDays = Math.min(ageDays / 4, 1 + (streetNumber % 3));
  const getStepTime = (stepIndex: number) =>
    new Date(Date.parse(now) - (ageDays - stepIndex * stepDays) * DAY_MS).toISOString();
  const findReply = (replyStatus: ReportStatus) =>
    SAMPLE_REPLY_TEMPLATES.find((template) => template.status === replyStatus)?.body ?? null;
  const updatedAt = getStepTime(statuses.length - 1);
  return {
    reporter,
    history: statuses.map((step, index) => ({
      id: randomUUID(),
      report_id: id,
      status: step,
      note: findReply(step),
      at: getStepTime(index),
    })),
    row: {
      id,
      category,
      description,
      status,
      landmark: `Outside ${streetNumber} ${street}`,
      ...locateAddress(streetNumber, street),
      ...(reporter === 'caller' && CALLER),
      photo_path: category === 'pothole' ? `/api/reports/${id}/photo` : null,
      staff_reply: findReply(status),
      created_at: getStepTime(0),
      updated_at: updatedAt,
      closed_at: status === 'resolved' || status === 'rejected' ? updatedAt : null,
    },
  };
}

export function buildSampleReports(now: string) {
  return REPORT_SAMPLES.map((sample) => buildReport(sample, now));
}

export function renderSamplePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(POTHOLE_DRAWING)).jpeg().toBuffer();
}

export async function seedReports(transaction: Transaction, officer: Profile): Promise<void> {
  const { manager, now } = transaction;
  const userIds = {
    resident: (await upsertProfile(transaction, TEST_LOGINS.resident)).id,
    neighbor: (await upsertProfile(transaction, TEST_LOGINS.neighbor)).id,
    caller: null,
  };
  const reports = buildSampleReports(now);
  const rows = reports.map(({ row, reporter }) => ({
    ...row,
    user_id: userIds[reporter],
    assignee_id: row.status === 'submitted' ? null : officer.id,
  }));
  const rowsInProgress = rows.filter((row) => row.status === 'in_progress');
  const photo = await renderSamplePhoto();

  await manager.insert(reportEntity, rows);
  await manager.insert(
    reportEventEntity,
    reports.flatMap(({ history }) => history),
  );
  await manager.insert(
    reportPhotoEntity,
    rows.filter((row) => row.photo_path).map(({ id }) => ({ report_id: id, data: photo })),
  );
  await manager.insert(
    reportNoteEntity,
    rowsInProgress.map(({ id, updated_at }) => ({
      report_id: id,
      author_id: officer.id,
      text: 'The contractor needs traffic control for this one.',
      at: updated_at,
    })),
  );
  await manager.insert(
    reportFollowerEntity,
    rowsInProgress
      .filter((row) => row.user_id !== userIds.resident)
      .map(({ id }) => ({ report_id: id, profile_id: userIds.resident, created_at: now })),
  );
  await manager.insert(
    phoneCallEntity,
    rows
      .filter((row) => !row.user_id)
      .map(({ id, staff_reply, updated_at }) => ({
        report_id: id,
        message: staff_reply ?? '',
        created_at: updated_at,
      })),
  );
  await manager.updateAll(categoryPolicyEntity, { target_days: 10 });
  await manager.update(
    categoryPolicyEntity,
    { category: 'pothole' },
    { target_days: 7, team_email: 'roads@wattlecove.example' },
  );
}
