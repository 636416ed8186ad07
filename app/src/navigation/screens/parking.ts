export const parkingScreens = {
  Parking: { path: 'parking' },
  StaffParking: { path: 'staff/parking', parent: 'Staff', access: 'staff' },
} as const;
