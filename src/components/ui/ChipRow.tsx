import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {spacing} from '../../theme';
import {Chip} from './Chip';
import type {ChoiceProps} from './types';

/** A single choice that scrolls from screen edge to screen edge and centres the selected chip. */
export const ChipRow = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRef = useRef<View>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (contentRef.current && viewportWidth > 0) {
      selectedRef.current?.measureLayout(
        contentRef.current,
        (left, _top, width) => {
          const x = Math.max(0, left - (viewportWidth - width) / 2);
          scrollRef.current?.scrollTo({x, animated: !isMotionReduced});
        },
      );
    }
  }, [value, viewportWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}>
      <View
        ref={contentRef}
        collapsable={false}
        role="radiogroup"
        aria-label={label}
        style={styles.content}>
        {options.map(option => (
          <View
            key={option.value}
            collapsable={false}
            ref={option.value === value ? selectedRef : undefined}>
            <Chip
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  viewport: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  content: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
