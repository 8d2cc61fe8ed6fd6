import {LIMITS} from '@dinavaravu/domain';
import {useState, type FC, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';
import {Button} from './Button';
import {GuardedSheet} from './GuardedSheet';
import {OptionGroup} from './OptionGroup';
import {TextField} from './TextField';
import type {SheetProps} from './types';

type Props = SheetProps & {
  /** Names what the action affects. */
  subtitle?: string;
  /** Translated preset reasons. The sheet appends "Other reason". */
  reasons: readonly string[];
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The translated cause of a failed confirmation. */
  error?: string | null;
  /** Receives the chosen preset or the typed note. The caller closes the sheet. */
  onConfirm: (reason: string) => void;
  children?: ReactNode;
};

const OpenReasonSheet: FC<Props> = ({
  reasons,
  confirmLabel,
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  children,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<string | null>(null);
  const [note, setNote] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const otherReason = t('common.otherReason');
  const reason = choice === otherReason ? note.trim() : choice;

  const changeChoice = (nextChoice: string) => {
    setChoice(nextChoice);
    setIsSubmitted(false);
  };

  const submitReason = () => {
    setIsSubmitted(true);
    if (reason) {
      onConfirm(reason);
    }
  };

  const footer = (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={submitReason}
      />
    </>
  );

  return (
    <GuardedSheet
      {...sheetProps}
      hasChanges={note.trim() !== ''}
      footer={footer}>
      {children}
      <OptionGroup
        label={t('common.reason')}
        options={[...reasons, otherReason].map(label => ({
          label,
          value: label,
        }))}
        value={choice}
        onChange={changeChoice}
        error={isSubmitted && !choice ? t('common.reasonRequired') : null}
      />
      {choice === otherReason && (
        <TextField
          autoFocus
          multiline
          label={t('common.note')}
          maxLength={LIMITS.noteLength}
          value={note}
          onChangeText={setNote}
          error={isSubmitted && !reason ? t('common.noteRequired') : null}
        />
      )}
    </GuardedSheet>
  );
};

/** Asks for the reason of a void or a rejection. Starts empty each time it opens. */
export const ReasonSheet: FC<Props> = props =>
  props.isVisible ? <OpenReasonSheet {...props} /> : null;
