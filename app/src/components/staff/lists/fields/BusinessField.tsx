import { isBusinessVisible } from '@fingerpost/domain/rules/visibility';
import { useMemo } from 'react';
import { QueryView } from '@/components/base/QueryView';
import { Skeleton } from '@/components/base/Skeleton';
import type { FieldProps } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { useStaffList } from '../useStaffList';

export function BusinessField(
  props: FieldProps & { value: string | null; onChange(id: string | null): void },
) {
  const businesses = useStaffList('businesses');
  const options = useMemo(
    () =>
      (businesses.data ?? []).map((business) => ({
        value: business.id,
        label: business.name,
        description: isBusinessVisible(business) ? business.address : `${business.address} · Hidden`,
      })),
    [businesses.data],
  );
  return (
    <QueryView query={businesses} skeleton={<Skeleton rowCount={1} rowHeight={72} />}>
      {() => <SelectField {...props} options={options} placeholder="Choose a business" />}
    </QueryView>
  );
}
