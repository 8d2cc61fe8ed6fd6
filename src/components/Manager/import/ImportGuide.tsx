import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  SummaryCard,
  Text,
} from '../../ui';

type Props = {isSharingTemplate: boolean; onShareTemplate: () => void};

const REQUIRED_FIELDS = [
  'line',
  'name',
  'scheduleType',
  'startDate',
  'principal',
  'totalPayable',
  'instalmentAmount',
] as const;

export const ImportGuide: FC<Props> = ({
  isSharingTemplate,
  onShareTemplate,
}) => {
  const {t} = useTranslation();
  return (
    <>
      <SummaryCard>
        <Row gap="md">
          <IconTile icon={FileSpreadsheet} tone="accent" />
          <Column isFlexible>
            <Text variant="heading">{t('import.guideTitle')}</Text>
          </Column>
        </Row>
        <Text tone="secondary">{t('import.guideMessage')}</Text>
      </SummaryCard>
      <Card>
        <Column gap="md">
          <Text role="heading" variant="heading">
            {t('import.requiredColumns')}
          </Text>
          <Row isWrapping>
            {REQUIRED_FIELDS.map(field => (
              <Badge
                key={field}
                tone="brand"
                label={t(`import.fields.${field}`)}
              />
            ))}
            <Badge tone="brand" label={t('import.paidOrBalance')} />
          </Row>
          <Text variant="caption" tone="secondary">
            {t('import.optionalColumns')}
          </Text>
          <Button
            variant="outline"
            icon={Share2}
            label={t('import.shareTemplate')}
            isLoading={isSharingTemplate}
            onPress={onShareTemplate}
          />
        </Column>
      </Card>
    </>
  );
};
