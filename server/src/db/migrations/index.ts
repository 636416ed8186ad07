import { Accounts1799366401000 } from './1799366401000-accounts';
import { Council1799366402000 } from './1799366402000-council';
import { Guide1799366403000 } from './1799366403000-guide';
import { Grounds1799366404000 } from './1799366404000-grounds';
import { Parking1799366405000 } from './1799366405000-parking';
import { Reports1799366406000 } from './1799366406000-reports';
import { Bookings1799366407000 } from './1799366407000-bookings';
import { Desk1799366408000 } from './1799366408000-desk';

export const MIGRATIONS = [
  Accounts1799366401000,
  Council1799366402000,
  Guide1799366403000,
  Grounds1799366404000,
  Parking1799366405000,
  Reports1799366406000,
  Bookings1799366407000,
  Desk1799366408000,
];
