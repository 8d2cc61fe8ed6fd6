import {useFormikContext} from 'formik';
import type {ComponentProps, FC} from 'react';
import {GuardedSheet} from '../ui';

type Props = Omit<ComponentProps<typeof GuardedSheet>, 'hasChanges'>;

/** A sheet for the enclosing Formik form. */
export const FormSheet: FC<Props> = props => (
  <GuardedSheet {...props} hasChanges={useFormikContext().dirty} />
);
