import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useBreakpoints } from '@/styles';
import { useNavigate } from './useNavigate';

/** At desk width a record opens beside its list, through the `selected` URL parameter; otherwise on `detailScreen`. */
export function useOpenRecord(
  detailScreen: 'BusinessDetail' | 'EventDetail' | 'ReportDetail' | 'ServiceDetail',
) {
  const navigation = useNavigation();
  const { navigateTo } = useNavigate();
  const { isDesk } = useBreakpoints();
  return useCallback(
    (id: string) =>
      isDesk
        ? navigation.dispatch(CommonActions.setParams({ selected: id }))
        : navigateTo(detailScreen, { id }),
    [isDesk, navigation, navigateTo, detailScreen],
  );
}
