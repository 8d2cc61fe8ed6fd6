import {FormikContext} from 'formik';
import {
  useContext,
  useEffect,
  useRef,
  type FC,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {RevealFieldContext} from './FormScrollView';
import {Row} from './Row';
import {Text} from './Text';

export type FieldProps = {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Translated text. It replaces `hint`. */
  error?: string | null;
};

/** Puts a label above a control and a hint or an error under it. An error scrolls into view when it appears and on each submit. */
export const Field: FC<PropsWithChildren<FieldProps>> = ({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}) => {
  const {t} = useTranslation();
  const fieldRef = useRef<View>(null);
  const revealField = useContext(RevealFieldContext);
  const submitCount = useContext(FormikContext)?.submitCount;

  useEffect(() => {
    if (error && fieldRef.current) {
      revealField(fieldRef.current);
    }
  }, [error, revealField, submitCount]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <Row>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" tone="secondary">
              {t('common.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          weight="medium"
          tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({field: {gap: spacing.xs}, label: {flex: 1}});
