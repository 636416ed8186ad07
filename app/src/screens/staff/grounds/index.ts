export { StaffGroundsScreen } from './StaffGroundsScreen';
