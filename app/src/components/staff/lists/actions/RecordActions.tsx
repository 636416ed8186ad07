import { getRecordTitle } from '@fingerpost/domain/lists/descriptions';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Row } from '@/components/base/Layout';
import { useNavigate } from '@/hooks/useNavigate';
import { SCREEN_TABLE } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';
import { PrintQrCodeButton } from '../../PrintQrCodeButton';
import type { RecordEditor } from '../form/useRecordEditor';
import { RepeatWeeklyButton } from './RepeatWeeklyButton';

/** What can be done with a business or an event besides saving it. */
export function RecordActions({ editor, isPublic }: { editor: RecordEditor; isPublic: boolean }) {
  const navigation = useNavigation();
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  const { listName, record } = editor;
  const isEvent = listName === 'events';
  if (!isEvent && (listName !== 'businesses' || !record)) return null;

  const publicScreen = isEvent ? 'EventDetail' : 'BusinessDetail';
  const buttonProps = { variant: 'secondary', size: 'small', style: isPhone && styles.phoneButton } as const;
  return (
    <Row wrap>
      {isEvent && <RepeatWeeklyButton editor={editor} {...buttonProps} />}
      {record && isEvent && (
        <Button
          {...buttonProps}
          label="Duplicate"
          icon="content-copy"
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('StaffRecord', { list: 'events', id: 'new', copy: record.id }),
            )
          }
        />
      )}
      {record && !isEvent && (
        <Button
          {...buttonProps}
          label="Add an offer"
          icon="tag-plus"
          onPress={() =>
            navigation.dispatch(
              StackActions.push('StaffRecord', { list: 'offers', id: 'new', business: record.id }),
            )
          }
        />
      )}
      {record && (
        <PrintQrCodeButton
          {...buttonProps}
          title={getRecordTitle(editor.listName, record)}
          path={`/${SCREEN_TABLE[publicScreen].path.replace(':id', record.id)}`}
        />
      )}
      {record && isPublic && (
        <Button
          {...buttonProps}
          label="See in the guide"
          icon="eye"
          onPress={() => navigateTo(publicScreen, { id: record.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ phoneButton: { flexGrow: 1, flexBasis: 160 } });
