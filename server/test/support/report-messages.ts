/** Signs in a resident whose push token is their address, so that `deliverMessages` can match both. */
export async function signInWithPush(server, email) {
  const client = await server.signInResident(email);
  await server.runSql('UPDATE profiles SET push_token = email WHERE email = $1', [email]);
  return client;
}

/** Runs the queued jobs, and returns the mail and pushes that this delivered to `client`. */
export async function deliverMessages(server, { profile }) {
  await server.runJobs();
  return {
    mail: server.mail.splice(0).filter(({ to }) => to === profile.email),
    pushes: server.pushes.splice(0).filter(({ token }) => token === profile.email),
  };
}
