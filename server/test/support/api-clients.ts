import supertest from 'supertest';
import { startSession } from '../../src/services/account/sessions';
import { grantStaffRole } from '../../src/services/account/staff-members';

/** Creates supertest agents for the server at `url`. A signed-in agent also has `token` and `profile`. */
export function createApiClients(url, { database }) {
  async function signIn(email, role) {
    const credentials = await database.runTransaction(null, async (transaction) => {
      if (role === 'staff') await grantStaffRole(transaction, email);
      return startSession(transaction, email);
    });
    return Object.assign(
      supertest.agent(url).set('Authorization', `Bearer ${credentials.token}`),
      credentials,
    );
  }

  return {
    visitor: supertest.agent(url),
    signInResident: (email = 'resident@village.example') => signIn(email, 'resident'),
    signInStaff: (email = 'staff@village.example') => signIn(email, 'staff'),
  };
}
