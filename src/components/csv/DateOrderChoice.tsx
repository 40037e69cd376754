import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import type { DateAmbiguity } from '../../services/csv/dateOrder';
import type { DateOrder } from '../../services/csv/parseDate';
import { ChoiceRow } from '../ChoiceRow';
import { ListGroup } from '../ListGroup';
import { SectionTitle } from '../SectionTitle';

interface DateOrderChoiceProps {
  ambiguity: DateAmbiguity;
  value: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderChoice({ ambiguity, value, onChange }: DateOrderChoiceProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const question = t('csv.dateOrder.question', { cell: ambiguity.cell });

  function createOption(order: DateOrder) {
    const day = ambiguity.readings[order];
    const orderName = t(`csv.dateOrder.${order}`);
    return day
      ? { value: order, label: formatDay(day), description: orderName }
      : { value: order, label: orderName };
  }

  return (
    <>
      <SectionTitle title={question} />
      <View role="radiogroup" aria-label={question}>
        <ListGroup>
          {ambiguity.orders.map((order) => (
            <ChoiceRow
              key={order}
              role="radio"
              option={createOption(order)}
              isChecked={order === value}
              onPress={() => onChange(order)}
            />
          ))}
        </ListGroup>
      </View>
    </>
  );
}
