import { scene } from '../scene';

scene('not found', async ({ app, capture }) => {
  await app.open('/no-such-page');
  await capture();
});
