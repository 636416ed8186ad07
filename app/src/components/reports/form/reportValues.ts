import type { ResidentReport } from '@fingerpost/domain/records/reports';
import type { NewReportInput } from '@fingerpost/domain/routes/reports';
import { isFullReport } from '@fingerpost/domain/rules/report-views';
import { randomUUID } from 'expo-crypto';

export type ReportValues = Partial<NewReportInput>;

/** Returns a blank form, or one that follows up `previousReport`. Its `id` makes sending safe to retry. */
export function createReportValues(previousReport?: ResidentReport): ReportValues {
  const blankValues = {
    id: randomUUID(),
    category: undefined,
    description: '',
    landmark: '',
    lat: null,
    lng: null,
  };
  if (!previousReport) return blankValues;
  const { id, category, lat, lng } = previousReport;
  const landmark = isFullReport(previousReport) ? previousReport.landmark : '';
  return { ...blankValues, previous_report_id: id, category, lat, lng, landmark };
}
