export { StaffParkingScreen } from './StaffParkingScreen';
