import { getMonthlyLimit, hasFeature, METERS, PLANS, type Plan } from '@kerteriz/shared/plans';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Icon, ListGroup, Section, Text, useIsLargeText } from '../../components/ui';
import { UNMETERED_FEATURES } from './planBenefits';

/** A monthly limit, or whether a feature is included. */
type Allowance = number | boolean;

interface TableRowProps extends ViewProps {
  label?: string;
  selectedPlan: Plan;
  renderCell: (plan: Plan) => ReactNode;
}

/** On a narrow screen or with large text, the cells wrap below the label. */
function TableRow({ label, selectedPlan, renderCell, ...viewProps }: TableRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap bg-surface" {...viewProps}>
      <View className={isLargeText ? 'w-full' : 'grow-[99] basis-[92px] justify-center'}>
        {label !== undefined && (
          <Text variant="small" className="py-2 pl-3">
            {label}
          </Text>
        )}
      </View>
      <View className="grow-[40] basis-[228px] flex-row">
        {PLANS.map((plan) => (
          <View
            key={plan}
            className={`min-h-10 flex-1 items-center justify-center ${plan === selectedPlan ? 'bg-inserted' : ''}`}
          >
            {renderCell(plan)}
          </View>
        ))}
      </View>
    </View>
  );
}

function AllowanceCell({ allowance }: { allowance: Allowance }): ReactElement {
  if (!allowance) return <Icon icon={Minus} size={14} color="inactive" />;
  if (allowance === true) return <Icon icon={Check} size={18} color="success" />;
  return (
    <Text variant="small" weight="semibold">
      {allowance}
    </Text>
  );
}

export function PlanComparison({ selectedPlan }: { selectedPlan: Plan }): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const rows = [
    ...METERS.map((name) => ({ name, getAllowance: (plan: Plan) => getMonthlyLimit(plan, name) })),
    ...UNMETERED_FEATURES.map((name) => ({ name, getAllowance: (plan: Plan) => hasFeature(plan, name) })),
  ];
  function describeAllowance(plan: Plan, allowance: Allowance): string {
    const value = allowance === true ? t('comparison.included') : allowance || t('comparison.notIncluded');
    return `${t(`common:plans.${plan}`)} ${value}`;
  }
  return (
    <Section title={t('comparison.title')} detail={t('comparison.detail')}>
      <ListGroup>
        <TableRow
          aria-hidden
          selectedPlan={selectedPlan}
          renderCell={(plan) => (
            <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.3} numberOfLines={1} adjustsFontSizeToFit>
              {t(`common:plans.${plan}`)}
            </Text>
          )}
        />
        {rows.map(({ name, getAllowance }) => (
          <TableRow
            key={name}
            accessible
            role="img"
            aria-label={`${t(`entitlements.${name}`)}: ${PLANS.map((plan) => describeAllowance(plan, getAllowance(plan))).join(', ')}`}
            label={t(`entitlements.${name}`)}
            selectedPlan={selectedPlan}
            renderCell={(plan) => <AllowanceCell allowance={getAllowance(plan)} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
