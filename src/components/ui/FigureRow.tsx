import {useState, type FC} from 'react';
import {View} from 'react-native';
import {Figure, type FigureProps} from './Figure';
import {Row} from './Row';

type Props = {figures: readonly FigureProps[]};

/** Spreads figures across a card. The last one is right-aligned unless the row wraps. */
export const FigureRow: FC<Props> = ({figures}) => {
  const [isWrapped, setIsWrapped] = useState(false);
  return (
    <Row isWrapping align="flex-start" justify="space-between" gap="md">
      {figures.map((figure, index) =>
        index > 0 && index === figures.length - 1 ? (
          <View
            key={figure.label}
            onLayout={event => setIsWrapped(event.nativeEvent.layout.y > 0)}>
            <Figure align={isWrapped ? 'left' : 'right'} {...figure} />
          </View>
        ) : (
          <Figure key={figure.label} {...figure} />
        ),
      )}
    </Row>
  );
};
