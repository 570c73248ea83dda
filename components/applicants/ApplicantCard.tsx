import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { useCallPhone } from '@/hooks/use-call-phone';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { Applicant, Application } from '@/lib/api/generated';
import { formatFullName } from '@/lib/format/names';
import { getTodayAt, getWallDate, getWallTime } from '@/lib/format/wall-clock';
import { statuses } from '@/lib/statuses';
import { spacing } from '@/lib/theme';

import { ApplicantActionsContext } from './applicant-actions';
import { ApplicantChips, DocumentChips } from './ApplicantChips';

interface CardProps {
  application: Application;
  applicant: Applicant;
}

export function ApplicantCard({ item: application }: { item: Application }): ReactElement | null {
  const { applicant, status } = application;
  if (!applicant) return null;
  const props = { application, applicant };
  return (
    // The key resets a button's progress when the list recycles the card.
    <Card key={application.id} padded={false} style={styles.card}>
      {status === 'selected' && <ConfirmedApplicant {...props} />}
      {status === 'applied' && <WaitingApplicant {...props} />}
      {status !== 'selected' && status !== 'applied' && (
        <ApplicantRow
          applicant={applicant}
          trailing={<StatusChip status={statuses.application[status]} />}
        />
      )}
    </Card>
  );
}

type ApplicantRowProps = { applicant: Applicant } & Pick<
  ListRowProps,
  'subtitle' | 'action' | 'trailing'
>;

function ApplicantRow({
  applicant,
  trailing = null,
  ...rowProps
}: ApplicantRowProps): ReactElement {
  const name = formatFullName(applicant);
  const { membershipId } = applicant;
  return (
    <ListRow
      {...rowProps}
      title={name}
      leading={<Avatar name={name} />}
      trailing={trailing}
      onPress={membershipId ? () => router.push(`/manager/member/${membershipId}`) : undefined}
    />
  );
}

function WaitingApplicant({ application, applicant }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const { onSelect } = useContext(ApplicantActionsContext);
  // An application can arrive between two ticks of the clock, and must not read as in the future.
  const now = Math.max(useNow(), Date.parse(application.createdAt));
  const count = applicant.workedShiftCount;
  const experience =
    count > 0
      ? t('managerOffers.applicant.shiftCount', { count })
      : t('managerOffers.applicant.firstShift');
  return (
    <>
      <ApplicantRow
        applicant={applicant}
        subtitle={`${experience} · ${formatRelativeTime(application.createdAt, now)}`}
        action={
          onSelect && (
            <Button
              size="compact"
              label={t('managerOffers.select.action')}
              accessibilityLabel={t('managerOffers.select.actionFor', {
                name: formatFullName(applicant),
              })}
              disabled={application.hasShiftOverlap}
              requiresNetwork
              onPress={() => onSelect(application)}
            />
          )
        }
      />
      <View style={styles.waitingDetails}>
        <ApplicantChips application={application} applicant={applicant} />
      </View>
    </>
  );
}

function ConfirmedApplicant({ application, applicant }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const callPhone = useCallPhone();
  const { onRelease } = useContext(ApplicantActionsContext);
  const now = useNow();
  const name = formatFullName(applicant);
  const { phone } = applicant;
  const confirmedAt = application.decidedAt ?? application.createdAt;
  const subtitle =
    getWallDate(confirmedAt) === getTodayAt(confirmedAt, now)
      ? t('managerOffers.applicant.confirmedAt', { time: getWallTime(confirmedAt) })
      : t('managerOffers.applicant.confirmedOn', { time: formatDateTime(confirmedAt) });
  return (
    <>
      <ApplicantRow
        applicant={applicant}
        subtitle={subtitle}
        action={
          !!phone && (
            <IconButton
              icon={Phone}
              label={t('team.callName', { name })}
              onPress={() => callPhone(phone)}
            />
          )
        }
      />
      {onRelease && (
        <Row wrap justify="space-between" style={styles.confirmedDetails}>
          <Row gap="xs" wrap style={styles.chips}>
            <DocumentChips applicant={applicant} />
          </Row>
          <Button
            variant="link"
            label={t('managerOffers.release.action')}
            accessibilityLabel={t('managerOffers.release.actionFor', { name })}
            requiresNetwork
            onPress={() => onRelease(application)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  waitingDetails: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  chips: { flexShrink: 1 },
  confirmedDetails: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    marginTop: -spacing.sm,
  },
});
