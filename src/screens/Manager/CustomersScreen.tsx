import {type FC, useState} from 'react';
import type {Segment} from '../../components/Manager/customers/CustomersHeader';
import {CustomersSegment} from '../../components/Manager/customers/CustomersSegment';
import {LinesSegment} from '../../components/Manager/lines/LinesSegment';

export const CustomersScreen: FC = () => {
  const [segment, setSegment] = useState<Segment>('customers');
  return segment === 'customers' ? (
    <CustomersSegment onSegmentChange={setSegment} />
  ) : (
    <LinesSegment onSegmentChange={setSegment} />
  );
};
