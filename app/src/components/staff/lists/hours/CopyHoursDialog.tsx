import { formatWeekday, WEEKDAYS } from '@fingerpost/domain/rules/opening-periods';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/base/Button';
import { Dialog } from '@/components/base/Dialog';
import { Checkbox } from '@/components/form/Checkbox';

const SATURDAY = 6;

interface CopyHoursDialogProps {
  weekday: number;
  onCopy(weekdays: number[]): void;
  onClose(): void;
}

export function CopyHoursDialog({ weekday, onCopy, onClose }: CopyHoursDialogProps) {
  const otherDays = WEEKDAYS.filter((day) => day !== weekday);
  // Starts with the rest of the working week, or of the weekend.
  const [selectedDays, setSelectedDays] = useState(
    otherDays.filter((day) => (weekday < SATURDAY ? day < SATURDAY : day >= SATURDAY)),
  );

  function copyHours(): void {
    onCopy(selectedDays);
    onClose();
  }

  return (
    <Dialog
      title={`Copy ${formatWeekday(weekday)}’s hours to`}
      onClose={onClose}
      actions={
        <Button
          label="Copy hours"
          disabled={selectedDays.length === 0}
          onPress={copyHours}
          style={{ flexGrow: 1 }}
        />
      }
    >
      <View>
        {otherDays.map((day) => (
          <Checkbox
            key={day}
            label={formatWeekday(day)}
            isChecked={selectedDays.includes(day)}
            onChange={(isChecked) =>
              setSelectedDays(
                isChecked ? [...selectedDays, day] : selectedDays.filter((other) => other !== day),
              )
            }
          />
        ))}
      </View>
    </Dialog>
  );
}
