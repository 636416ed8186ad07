export const SAMPLE_VILLAGE_SETTINGS = {
  VILLAGE_NAME: 'Wattle Cove',
  COUNCIL_NAME: 'Wattle Cove Council',
  VILLAGE_TIME_ZONE: 'Australia/Sydney',
  VILLAGE_CENTRE: '-33.815,151.17',
  MAIL_FROM: 'Wattle Cove Council <guide@wattlecove.example>',
};

export const TEST_LOGINS = {
  resident: 'resident@wattlecove.example',
  staff: 'staff@wattlecove.example',
};
