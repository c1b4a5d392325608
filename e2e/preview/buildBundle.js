const { request } = require('@playwright/test');

/** Makes Metro build the web bundle, so that a cold build counts against no test's timeout. */
module.exports = async function buildBundle() {
  const client = await request.newContext({
    baseURL: process.env.PREVIEW_URL,
    failOnStatusCode: true,
    timeout: 0,
  });
  const html = await (await client.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await client.get(bundlePath);
  await client.dispose();
};
