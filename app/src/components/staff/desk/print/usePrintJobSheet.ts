import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { getPublicListRoute } from '@fingerpost/domain/routes/public';
import { reportRoutes } from '@fingerpost/domain/routes/reports';
import { sortByDistance } from '@fingerpost/domain/rules/geography';
import { useMutation } from '@tanstack/react-query';
import { printDocument } from '@/device/print';
import { useAppServices } from '@/hooks/useAppServices';
import { useVillage } from '@/hooks/useVillage';
import type { DownloadedFile } from '@/lib/apiClient';
import { showErrorToast } from '@/lib/toasts';
import { buildJobSheet } from './jobSheet';

/** The photo is inlined because the print view cannot send the session's bearer token. */
function toDataUrl({ bytes, contentType }: DownloadedFile): string {
  return `data:${contentType};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

export function usePrintJobSheet() {
  const { api } = useAppServices();
  const village = useVillage();

  async function printJobSheet(report: DeskReport): Promise<void> {
    const [photoUrl, businesses, carParks] = await Promise.all([
      report.photo_path && api.download(reportRoutes.getPhoto, { id: report.id }).then(toDataUrl),
      api.call(getPublicListRoute('businesses'), {}),
      api.call(getPublicListRoute('car-parks'), {}),
    ]);
    const [nearestPlace] = sortByDistance([...businesses, ...carParks], report);
    await printDocument(
      `Job sheet ${report.reference}`,
      buildJobSheet({ report, village, photoUrl, nearestPlace }),
    );
  }

  return useMutation({ mutationFn: printJobSheet, onError: showErrorToast });
}
