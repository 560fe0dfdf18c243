export async function openNewCampaign(app, name = 'Frost Crown') {
  await app.tap('New campaign');
  await app.fill({ 'Campaign name': name });
  await app.tap('Create');
  await app.button('Wrap up').waitFor();
}

/** Ends on the list of campaigns. */
export async function createCampaign(app, name) {
  await openNewCampaign(app, name);
  await app.tap('Back');
  await app.button(name).waitFor();
}
