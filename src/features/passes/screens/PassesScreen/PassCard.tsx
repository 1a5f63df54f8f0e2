import ChartPie from 'lucide-react-native/icons/chart-pie';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { Button, Card, Column, IconTile, Row, Text } from '@/components/ui';
import { listPasses, useAccountTime } from '@/modules/entitlements';
import type { Account } from '@contracts/api/accounts';
import type { PassKind } from '@contracts/api/entitlements';
import {
  listProductIds,
  MAX_EMPLOYEE_CODE_LENGTH,
  needsEmployeeCode,
} from '@contracts/api/purchases';

import { ActivePeriod } from '../../components/ActivePeriod';
import { EndedPeriod } from '../../components/EndedPeriod';
import type { Checkout } from '../../hooks/useCheckout';
import { useEmployeeCodeForm } from '../../hooks/useEmployeeCodeForm';
import { PlanButton } from './PlanButton';

const ICONS = { survey: Wheat, reviewer: ClipboardCheck, ansh: ChartPie };

interface PassCardProps {
  passKind: PassKind;
  account: Account | null;
  checkout: Checkout;
  /** Gives the card the screen's one filled button. */
  isFeatured: boolean;
}

export function PassCard({ passKind, account, checkout, isFeatured }: PassCardProps): ReactElement {
  const { t } = useTranslation('passes');
  const now = useAccountTime(account);
  const form = useEmployeeCodeForm(account, passKind);
  const title = t(`kinds.${passKind}.title`);
  const activePasses = listPasses(account, passKind, now);
  const isTrialOffered = activePasses.length === 0 && !account?.usedTrials.includes(passKind);

  return (
    <Card testID={`pass-${passKind}`}>
      <Column gap="md">
        <Row gap="md" align="flex-start">
          <IconTile icon={ICONS[passKind]} size={48} />
          <Column isFlexible>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`kinds.${passKind}.description`)}
            </Text>
          </Column>
        </Row>
        {activePasses.map(pass => (
          <ActivePeriod key={pass.id} period={pass} now={now} />
        ))}
        {activePasses.length === 0 && <EndedPeriod account={account} passKind={passKind} />}
        {needsEmployeeCode(passKind) && (
          <FormTextField
            control={form.control}
            name="employeeCode"
            label={t('employeeCode.label')}
            hint={t('employeeCode.hint')}
            invalidMessage={t('employeeCode.invalid')}
            maxLength={MAX_EMPLOYEE_CODE_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        {isTrialOffered && (
          <Column gap="xs">
            <Button
              variant={isFeatured ? 'primary' : 'secondary'}
              label={t('trial.start')}
              isDisabled={checkout.isDisabled}
              isBusy={checkout.busyTrialKind === passKind}
              onPress={() =>
                form.submit(employeeCode => checkout.startTrial({ passKind, employeeCode }))
              }
            />
            <Text variant="caption" color="textSecondary" align="center">
              {t('trial.hint')}
            </Text>
          </Column>
        )}
        <Column gap="sm">
          {listProductIds(passKind).map(productId => (
            <PlanButton
              key={productId}
              passTitle={title}
              productId={productId}
              isExtension={activePasses.some(pass => pass.employeeCode === form.employeeCode)}
              checkout={checkout}
              onPress={() => form.submit(employeeCode => checkout.buy({ productId, employeeCode }))}
            />
          ))}
        </Column>
      </Column>
    </Card>
  );
}
