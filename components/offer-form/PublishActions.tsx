import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormError } from '@/components/form/FormError';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import type { OfferForm } from '@/hooks/use-offer-form';

/** The footer of a new offer or a draft. A series has no draft. */
export function PublishActions({ form }: { form: OfferForm }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { preview, values } = form;
  const publishLabel =
    values.isRecurring && preview
      ? t('managerOffers.form.publishSeries', { count: preview.offerCount })
      : t('managerOffers.publish');

  function getCaption(): string | undefined {
    if (!isOnline) return t('common.offline.writeDisabled');
    if (!preview) return undefined;
    if (preview.recipientCount === 0) return t('managerOffers.form.noRecipients');
    return t(`managerOffers.form.recipients.${values.profession}`, {
      count: preview.recipientCount,
    });
  }

  const caption = getCaption();
  return (
    <>
      <FormError form={form} />
      <Row wrap>
        {!values.isRecurring && (
          <Button
            variant="secondary"
            label={t('managerOffers.form.saveDraft')}
            disabled={!isOnline}
            onPress={form.save}
            style={styles.secondary}
          />
        )}
        <Button
          label={publishLabel}
          disabled={!isOnline}
          onPress={form.publish}
          style={styles.primary}
        />
      </Row>
      {!!caption && (
        <Text variant="caption" color="onSurfaceMuted" align="center">
          {caption}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 12 } });
