import type {Coordinates} from '@dinavaravu/domain';
import type {CustomerInput} from '../../src/modules/customers/schemas';
import type {Area} from './areas';
import {generateCustomerName} from './names';
import {getItem, type Random} from './random';

/** Moves `position` by up to 11 m on each axis. */
export function addJitter(random: Random, position: Coordinates): Coordinates {
  const addOffset = (degrees: number): number =>
    (Math.round(degrees * 1e6) + random.getInteger(-100, 100)) / 1e6;
  return {lat: addOffset(position.lat), lng: addOffset(position.lng)};
}

/** `routeFraction`, from 0 up to but excluding 1, is the position along the streets of `area`. */
export function generateLocation(
  random: Random,
  area: Area,
  routeFraction: number,
): Coordinates & {address: string} {
  const streetOffset = routeFraction * area.streets.length;
  const {name, start, end} = getItem(area.streets, Math.floor(streetOffset));
  const streetFraction = streetOffset % 1;
  const doorNumber = 1 + Math.floor(streetFraction * 140);
  const doorSuffix = random.pickItem(['', '', '', 'A', 'B', '/2']);
  return {
    address: `${doorNumber}${doorSuffix}, ${name}, ${area.name}, Madurai ${area.postalCode}`,
    ...addJitter(random, {
      lat: start[0] + (end[0] - start[0]) * streetFraction,
      lng: start[1] + (end[1] - start[1]) * streetFraction,
    }),
  };
}

/** A few customers have no phone number or no pin. */
export function generateCustomer(
  random: Random,
  area: Area,
  routeFraction: number,
): Omit<CustomerInput, 'lineId'> {
  const {address, ...pin} = generateLocation(random, area, routeFraction);
  return {
    name: generateCustomerName(random),
    phone: random.getBoolean(0.95)
      ? `+9190000${random.getInteger(10_000, 99_999)}`
      : null,
    address,
    ...(random.getBoolean(0.96) && pin),
  };
}
