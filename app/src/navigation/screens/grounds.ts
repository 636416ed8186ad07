export const groundScreens = {
  Grounds: { path: 'grounds', parent: 'More' },
  StaffGrounds: { path: 'staff/grounds', parent: 'Staff', access: 'staff' },
} as const;
