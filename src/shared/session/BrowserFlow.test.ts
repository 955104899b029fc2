import { browserFlow, buildReturnUrl } from '@test/accounts';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { BrowserFlow } from './BrowserFlow';

const EXPECTED_OUTCOME = { provider: 'game', result: { code: 'code-1', verifier: 'verifier-1' } };

async function openFlow() {
  const device = createFakeDevice();
  const flow = new BrowserFlow('link', device);
  await flow.open('game', browserFlow);
  return { device, flow };
}

test('ignores a fragment after the query', async () => {
  const { flow } = await openFlow();

  expect(await flow.consumeUrl(`${buildReturnUrl()}#_=_`)).toEqual(EXPECTED_OUTCOME);
});

test('stays pending after the return URL of another flow', async () => {
  const { flow } = await openFlow();

  const foreignOutcome = await flow.consumeUrl('com.fivestack.app://oauth?flow=other&code=forged');

  expect(foreignOutcome).toBeUndefined();
  expect(await flow.consumeUrl(buildReturnUrl())).toEqual(EXPECTED_OUTCOME);
});

test('ignores a return URL when no flow is pending', async () => {
  const flow = new BrowserFlow('link', createFakeDevice());

  expect(await flow.consumeUrl('com.fivestack.app://oauth?code=forged')).toBeUndefined();
});

test('yields one outcome for a URL that arrives twice at once', async () => {
  const { flow } = await openFlow();

  const outcomes = await Promise.all([
    flow.consumeUrl(buildReturnUrl()),
    flow.consumeUrl(buildReturnUrl()),
  ]);

  expect(outcomes).toEqual([EXPECTED_OUTCOME, undefined]);
});

test('deletes the stored verifier when the browser returns', async () => {
  const { device, flow } = await openFlow();

  await flow.consumeUrl(buildReturnUrl());

  expect(device.storage.values.size).toBe(0);
});

test('reports an unknown error as authorization_failed', async () => {
  const { flow } = await openFlow();

  expect(await flow.consumeUrl(buildReturnUrl('error=unknown'))).toMatchObject({
    error: { failure: { code: 'authorization_failed' } },
  });
});
