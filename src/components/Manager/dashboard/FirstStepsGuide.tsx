import Check from 'lucide-react-native/icons/check';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  FIRST_STEPS,
  type FirstStep,
} from '../../../features/dashboard/selectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {spacing} from '../../../theme';
import {
  Button,
  Card,
  Column,
  HeroCard,
  IconTile,
  ProgressBar,
  Row,
  Text,
} from '../../ui';

type Props = {steps: Record<FirstStep, boolean>};

export const FirstStepsHero: FC<Props> = ({steps}) => {
  const {t} = useTranslation();
  const stepCount = FIRST_STEPS.length;
  const doneCount = FIRST_STEPS.filter(step => steps[step]).length;
  const progress = t('dashboard.steps.progress', {doneCount, stepCount});
  return (
    <HeroCard>
      <Column>
        <Text variant="title">{t('dashboard.steps.title')}</Text>
        <Text>{progress}</Text>
      </Column>
      <ProgressBar value={doneCount} total={stepCount} label={progress} />
    </HeroCard>
  );
};

export const FirstStepsGuide: FC<Props> = ({steps}) => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const nextStep = FIRST_STEPS.find(step => !steps[step]);
  const openAssign = (): void => navigate('ManagerTabs', {screen: 'Assign'});
  const importButton = (
    <Button
      variant="outline"
      label={t('import.title')}
      onPress={() => navigate('Import')}
    />
  );
  const actions: Record<
    FirstStep,
    {onPress: () => void; alternative?: ReactNode}
  > = {
    line: {onPress: () => navigate('LineForm'), alternative: importButton},
    customer: {
      onPress: () => navigate('CustomerForm'),
      alternative: importButton,
    },
    // Only an owner reaches this step: it is done in a business that has a head.
    agent: {
      onPress: () => navigate('StaffForm'),
      alternative: (
        <Button
          variant="outline"
          label={t('dashboard.steps.collectYourself')}
          onPress={openAssign}
        />
      ),
    },
    assignment: {onPress: openAssign},
  };

  return FIRST_STEPS.map((step, index) => (
    <Card key={step} isHighlighted={step === nextStep} style={styles.card}>
      <Row gap="md">
        {steps[step] ? (
          <IconTile icon={Check} tone="success" />
        ) : (
          <IconTile
            text={String(index + 1)}
            tone={step === nextStep ? 'accent' : 'neutral'}
          />
        )}
        <Column isFlexible>
          <Text variant="label">{t(`dashboard.steps.${step}.title`)}</Text>
          <Text variant="caption" tone="secondary">
            {steps[step] ? t('common.done') : t(`dashboard.steps.${step}.hint`)}
          </Text>
        </Column>
      </Row>
      {step === nextStep && (
        <>
          <Button
            label={t(`dashboard.steps.${step}.action`)}
            onPress={actions[step].onPress}
          />
          {actions[step].alternative}
        </>
      )}
    </Card>
  ));
};

const styles = StyleSheet.create({card: {gap: spacing.md}});
