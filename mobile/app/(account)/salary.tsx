export { SalaryScreen as default } from '../../src/features/pay/SalaryScreen';
