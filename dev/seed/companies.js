const { registerAccount } = require('./api');
const { mapSequentially } = require('./mapSequentially');

/** Uploads each photo once per account, since an account can attach only its own uploads. */
function createPhotoUploader(api) {
  const uploads = new Map();
  return async function getPhotoUrl(fileName) {
    if (!uploads.has(fileName)) uploads.set(fileName, api.uploadPhoto(fileName));
    return (await uploads.get(fileName)).url;
  };
}

/** Posts an activity in the format of `data/companies`, and returns it with its owner. */
async function createActivity(organizer, { photos = [], schedule, ...fields }) {
  const photoUrls = await Promise.all(photos.map(organizer.getPhotoUrl));
  const body = { status: 'published', photoUrls, ...fields };
  return { ...(await organizer.api.post('/activities', body)), organizer, schedule };
}

async function createCompany(apiUrl, { name, ownerName, email, about, cover, activities }) {
  const registration = { role: 'organizer', email, displayName: ownerName, companyName: name };
  const account = await registerAccount(apiUrl, registration);
  const organizer = { ...account, getPhotoUrl: createPhotoUploader(account.api) };
  const id = account.user.companyId;
  await account.api.patch(`/companies/${id}`, {
    about,
    contactEmail: email,
    currency: 'NOK',
    coverUrl: await organizer.getPhotoUrl(cover),
  });

  const createdActivities = await mapSequentially(activities, (activity) =>
    createActivity(organizer, activity),
  );
  return { id, name, organizer, activities: createdActivities };
}

module.exports = { createActivity, createCompany };
