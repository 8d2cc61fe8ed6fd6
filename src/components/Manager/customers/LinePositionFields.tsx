import {useFormikContext} from 'formik';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Plus from 'lucide-react-native/icons/plus';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CustomerValues} from '../../../features/customers/customerForm';
import {LAST_POSITION} from '../../../features/customers/routePosition';
import {selectLineCustomers} from '../../../features/customers/selectors';
import {selectLines} from '../../../features/records/lineSelectors';
import {useAppSelector} from '../../../store/hooks';
import {
  Button,
  Column,
  Field,
  FormSelectField,
  IconButton,
  Row,
  SelectField,
  useFormField,
} from '../../ui';
import {NewLineSheet} from '../lines/NewLineSheet';
import {usePositionOptions} from './usePositionOptions';

/** The line and the route position of the customer form. A new line is added in a sheet, so the form keeps its values. */
export const LinePositionFields: FC<{customerId: string}> = ({customerId}) => {
  const {t} = useTranslation();
  const {initialValues, setValues} = useFormikContext<CustomerValues>();
  const {value: lineId, error} = useFormField<string>('lineId');
  const lines = useAppSelector(selectLines);
  const lineCustomers = useAppSelector(state =>
    selectLineCustomers(state, lineId),
  );
  const positionOptions = usePositionOptions(lineCustomers, customerId);
  const [isAddingLine, setIsAddingLine] = useState(false);

  const changeLine = (nextLineId: string): void => {
    const position =
      nextLineId === initialValues.lineId
        ? initialValues.position
        : LAST_POSITION;
    setValues(values => ({...values, lineId: nextLineId, position}));
    setIsAddingLine(false);
  };

  return (
    <>
      <Field label={t('customers.form.line')} error={error}>
        {lines.length === 0 ? (
          <Button
            variant="outline"
            icon={CirclePlus}
            label={t('lines.add')}
            onPress={() => setIsAddingLine(true)}
          />
        ) : (
          <Row>
            <Column isFlexible>
              <SelectField
                isLabelHidden
                label={t('customers.form.line')}
                options={lines.map(line => ({
                  value: line.id,
                  label: line.name,
                  description: line.area,
                }))}
                value={lineId}
                onChange={changeLine}
              />
            </Column>
            <IconButton
              icon={Plus}
              tone="brand"
              label={t('lines.add')}
              onPress={() => setIsAddingLine(true)}
            />
          </Row>
        )}
      </Field>
      {lineCustomers.some(({id}) => id !== customerId) && (
        <FormSelectField
          name="position"
          label={t('customers.form.position')}
          options={positionOptions}
        />
      )}
      {isAddingLine && (
        <NewLineSheet
          onSaved={changeLine}
          onClose={() => setIsAddingLine(false)}
        />
      )}
    </>
  );
};
