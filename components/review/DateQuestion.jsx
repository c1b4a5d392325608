import { useFamilyDate } from '../../hooks/useFamilyDate';
import { formatAbsoluteDate } from '../../utils/dates';
import { DatePickerButton } from '../items/DatePickerButton';
import { useItemUpdate } from '../items/useItemUpdate';
import { Button, Column, Row, Text } from '../ui';

/** @param {{item: import('../../api/items').Item}} props */
export function DateQuestion({ item }) {
  const today = useFamilyDate();
  const update = useItemUpdate(item.id);
  const confirmDate = (date) => update.mutate({ date });

  return (
    <Column gap="sm">
      <Text variant="label">
        {item.date ? `Is ${formatAbsoluteDate(item.date, today)} right?` : 'Which day is this?'}
      </Text>
      <Row wrap gap="sm">
        <Button
          small
          variant="tonal"
          label={item.date ? 'Yes, that’s right' : 'It has no date'}
          disabled={update.isPending}
          onPress={() => confirmDate(item.date)}
        />
        <DatePickerButton
          variant="outline"
          label="Choose date"
          initialDate={item.date}
          disabled={update.isPending}
          onConfirm={confirmDate}
        />
      </Row>
    </Column>
  );
}
