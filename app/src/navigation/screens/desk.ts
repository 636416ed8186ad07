export const deskScreens = {
  StaffReports: { path: 'staff/reports', parent: 'Staff', access: 'staff' },
  StaffCategories: { path: 'staff/categories', parent: 'Staff', access: 'staff' },
  StaffPhoneCalls: { path: 'staff/to-phone', parent: 'Staff', access: 'staff' },
  StaffOverview: { path: 'staff/overview', parent: 'Staff', access: 'staff' },
  StaffActivity: { path: 'staff/activity', parent: 'Staff', access: 'staff' },
} as const;
