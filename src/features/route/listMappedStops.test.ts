import {listMappedStops} from './listMappedStops';

test.each([
  [300, 299, 0, 299],
  [1000, 10, 0, 299],
  [1000, 500, 350, 649],
  [1000, 999, 700, 999],
])(
  'of %i stops around index %i, the map has those from %i to %i',
  (length, centerIndex, firstIndex, lastIndex) => {
    const stops = Array.from({length}, (_, index) => index);
    expect(listMappedStops(stops, centerIndex)).toEqual(
      stops.slice(firstIndex, lastIndex + 1),
    );
  },
);
