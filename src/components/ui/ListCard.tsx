import {Children, isValidElement, type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {ListCardItem} from './ListCardItem';

/** Groups its direct children in one card, with a divider between them. */
export const ListCard: FC<PropsWithChildren> = ({children}) => {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
};
