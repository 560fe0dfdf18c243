export async function createCampaign(app, name) {
  await app.tap('New campaign');
  await app.fill({ 'Campaign name': name });
  await app.tap('Create');
  await app.button(name).waitFor();
}

export async function openNewCampaign(app, name = 'Frost Crown') {
  await createCampaign(app, name);
  await app.tap(name);
}
