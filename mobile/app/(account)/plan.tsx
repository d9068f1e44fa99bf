export { PlanScreen as default } from '../../src/features/billing/PlanScreen';
