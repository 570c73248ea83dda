import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/form/DateTimeFields';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FilterChip } from '@/components/ui/FilterChip';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { DocumentDetails } from '@/hooks/use-add-document';
import type { Form } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-format';
import { zDocumentType } from '@/lib/api/generated/zod.gen';
import type { PickedFile } from '@/lib/documents/pick-document';
import { getDeviceDate } from '@/lib/format/wall-clock';
import { radius, spacing } from '@/lib/theme';

const THUMBNAIL_SIZE = 56;

interface DocumentDetailsFieldsProps {
  file: PickedFile;
  form: Form<DocumentDetails>;
}

export function DocumentDetailsFields({ file, form }: DocumentDetailsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const typeField = form.getField('type');
  const expiryField = form.getField('expiresOn');
  const isPdf = file.mime === 'application/pdf';
  const isExpired = expiryField.value !== '' && expiryField.value < getDeviceDate();
  return (
    <Column gap="lg" style={styles.fields}>
      <Row gap="md">
        {isPdf ? (
          <IconTile icon={FileText} size={THUMBNAIL_SIZE} />
        ) : (
          <Image
            source={file.uri}
            cachePolicy="none"
            accessibilityLabel={t('documents.photo')}
            style={styles.thumbnail}
          />
        )}
        <Column gap="xxs" fill>
          <Text variant="label" numberOfLines={2}>
            {isPdf ? file.name : t('documents.photo')}
          </Text>
          <Text variant="bodySmall" color="onSurfaceMuted">
            {formatFileSize(file.sizeBytes)}
          </Text>
        </Column>
      </Row>
      <FieldFrame label={t('documents.details.type')} error={typeField.error}>
        <View role="group" aria-label={t('documents.details.type')} style={styles.types}>
          {zDocumentType.options.map((type) => (
            <FilterChip
              key={type}
              label={t(`common.documentType.${type}`)}
              selected={type === typeField.value}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </View>
      </FieldFrame>
      <DateField
        clearable
        field={expiryField}
        label={t('documents.details.expiry')}
        placeholder={t('documents.details.noExpiry')}
        hint={isExpired ? t('documents.details.alreadyExpired') : undefined}
        dateStyle="withYear"
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.sm },
  types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
