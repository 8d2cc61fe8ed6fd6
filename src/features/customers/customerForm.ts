import {type Coordinates, getCoordinates, LIMITS} from '@dinavaravu/domain';
import {object, string} from 'yup';
import type {Schemas} from '../../api/types';
import {formatPhone, parsePhone} from '../../utils/phone';
import {buildSearchText} from '../../utils/search';
import {nameSchema, optionalPhoneSchema} from '../forms/fieldSchemas';
import {
  getCurrentPosition,
  LAST_POSITION,
  resolveRouteOrder,
} from './routePosition';

type Customer = Schemas['Customer'];

export type CustomerValues = {
  name: string;
  phone: string;
  address: string;
  lineId: string;
  /** See `resolveRouteOrder`. */
  position: string;
  photoKey: string | null;
  pin: Coordinates | null;
};

export const customerSchema = object({
  name: nameSchema,
  phone: optionalPhoneSchema,
  lineId: string().required('customers.form.lineRequired'),
  address: string().trim().max(LIMITS.addressLength, 'validation.too_long'),
});

export function createCustomerValues(lineId = ''): CustomerValues {
  return {
    name: '',
    phone: '',
    address: '',
    lineId,
    position: LAST_POSITION,
    photoKey: null,
    pin: null,
  };
}

export function toCustomerValues(
  customer: Customer,
  lineCustomers: readonly Customer[],
): CustomerValues {
  return {
    name: customer.name,
    phone: customer.phone ? formatPhone(customer.phone) : '',
    address: customer.address ?? '',
    lineId: customer.lineId,
    position: getCurrentPosition(lineCustomers, customer.id),
    photoKey: customer.photoKey,
    pin: getCoordinates(customer),
  };
}

/** Has a `routeOrder` only if the line or the position differs from `initialValues`. */
export function toCustomerInput(
  values: CustomerValues,
  initialValues: CustomerValues,
  lineCustomers: readonly Customer[],
): Schemas['CustomerInput'] {
  const isMoved =
    values.lineId !== initialValues.lineId ||
    values.position !== initialValues.position;
  return {
    name: values.name.trim(),
    phone: parsePhone(values.phone),
    address: values.address.trim() || null,
    lineId: values.lineId,
    routeOrder: isMoved
      ? resolveRouteOrder(lineCustomers, values.position)
      : undefined,
    photoKey: values.photoKey,
    lat: values.pin?.lat ?? null,
    lng: values.pin?.lng ?? null,
  };
}

const normalizeName = (name: string): string =>
  buildSearchText([name]).replace(/[\s.]/g, '');

export function findByName(
  customers: readonly Customer[],
  name: string,
): Customer | undefined {
  const normalizedName = normalizeName(name);
  return customers.find(
    customer => normalizeName(customer.name) === normalizedName,
  );
}

export function findByPhone(
  customers: readonly Customer[],
  phoneText: string,
): Customer | undefined {
  const phone = parsePhone(phoneText);
  return phone
    ? customers.find(customer => customer.phone === phone)
    : undefined;
}
