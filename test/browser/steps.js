/** Registers an Organizer whose company is set up and charges in euros. */
export async function registerOrganizer(backend) {
  const organizer = await backend.register({ role: 'organizer' });
  await organizer.api.patch(`/companies/${organizer.user.companyId}`, { currency: 'EUR' });
  return organizer;
}

/** Chooses a Norwegian town in the open place search. */
export async function chooseTown(app, name) {
  await app.fill('Town', name);
  await app.press(new RegExp(`^${name}.*Norway`));
}
