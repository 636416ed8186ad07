import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { publicRoutes } from '@fingerpost/domain/routes/public';
import { Fragment, type ReactElement } from 'react';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { Stack } from '../../base/Layout';
import { Skeleton } from '../../base/Skeleton';

// The height of the filters and the count, which appear with the whole list.
const FILTERS_HEIGHT = 50;

/** The first rows, shown while the whole directory downloads, which takes seconds on a weak signal. */
export function DirectoryPreview({
  renderBusiness,
}: {
  renderBusiness(business: PublicBusiness): ReactElement;
}) {
  const { data: businesses } = useRouteQuery(publicRoutes.getDirectoryPreview, {});
  return (
    <Stack gap="sm">
      <Skeleton rowCount={1} rowHeight={FILTERS_HEIGHT} />
      {businesses?.map((business) => (
        <Fragment key={business.id}>{renderBusiness(business)}</Fragment>
      ))}
    </Stack>
  );
}
