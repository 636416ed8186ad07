import { LIMITS, MEGABYTE } from '@fingerpost/domain/limits';
import type { DateRange } from '@fingerpost/domain/records/common';
import type { ImportListName, ImportReply } from '@fingerpost/domain/records/imports';
import { getImportRoute, type SpreadsheetOptions } from '@fingerpost/domain/routes/imports';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { type PickedFile, pickFile } from '@/device/files';
import { useAppServices } from '@/hooks/useAppServices';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { PRIVATE_QUERIES } from '@/lib/queryCache';
import { showErrorToast, showToast } from '@/lib/toasts';

export type ImportOptions = SpreadsheetOptions & Partial<DateRange>;

interface ImportRequest {
  file?: PickedFile & { id: number };
  options: ImportOptions;
}

export type FileImport = ReturnType<typeof useFileImport>;

const SPREADSHEET_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx'];

function buildInput({ file, options }: ImportRequest, isDryRun: boolean) {
  const { from, to, columns, values, ...textOptions } = options;
  return {
    file: file?.content,
    query: { from, to, dry_run: `${isDryRun}` as const },
    body: { ...textOptions, columns: JSON.stringify(columns), values: JSON.stringify(values) },
  };
}

/** Holds the chosen file and options, previews them after each change, and applies them on request. */
export function useFileImport(listName: ImportListName) {
  const { api } = useAppServices();
  const route = getImportRoute(listName);
  const [request, setRequest] = useState<ImportRequest>({ options: {} });
  const previewedRequest = useDebouncedValue(request);
  const mutation = useRouteMutation(route);
  const preview = useQuery({
    queryKey: [...PRIVATE_QUERIES.queryKey, route.path, previewedRequest.file?.id, previewedRequest.options],
    queryFn: () => api.call(route, buildInput(previewedRequest, true)),
    enabled: previewedRequest.file !== undefined,
    // A refetch would upload the file again.
    staleTime: 'static',
    gcTime: 0,
  });
  const isPreviewOutdated = request !== previewedRequest || preview.isFetching;

  // Outlives a refused preview, so that the option that caused the refusal stays on screen.
  const [lastReply, setLastReply] = useState<ImportReply>();
  if (!isPreviewOutdated && preview.data && preview.data !== lastReply) setLastReply(preview.data);

  async function chooseFile(): Promise<void> {
    const extensions = listName === 'events' ? [...SPREADSHEET_EXTENSIONS, '.ics'] : SPREADSHEET_EXTENSIONS;
    const file = await pickFile(extensions).catch(showErrorToast);
    if (!file) return;
    if (file.content.size > LIMITS.importBytes)
      return showToast(`The file can be at most ${LIMITS.importBytes / MEGABYTE} MB.`, 'danger');
    mutation.reset();
    setLastReply(undefined);
    setRequest({ file: { ...file, id: Date.now() }, options: {} });
  }

  return {
    ...request,
    listName,
    chooseFile,
    changeOptions: (changes: ImportOptions) =>
      setRequest({ ...request, options: { ...request.options, ...changes } }),
    preview: lastReply,
    previewError: isPreviewOutdated ? null : preview.error,
    isPreviewOutdated,
    retryPreview: () => preview.refetch(),
    applyImport: () => mutation.mutate(buildInput(request, false)),
    isApplying: mutation.isPending,
    applyError: mutation.error,
    result: mutation.data,
  };
}
